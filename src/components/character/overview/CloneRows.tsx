import { useState } from 'react';
import type { CharacterSheet } from '@/db/characterSheet';
import { nextCloneJumpAt } from '@/features/character/cloneJump';
import { formatDayTime, formatIn, joinFacts } from '@/features/format';
import { typeLabel } from '@/features/names';
import type { RosterCharacter } from '@/features/roster/character';
import { withFinishedLevels } from '@/features/training/heldSkills';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { PlaceName, TypeIcon } from '../../game';
import { ListRow, Pill, RowGroup } from '../../ui';

function NextJumpRow({ readyAt, now }: { readyAt: number; now: number }) {
  const title = t('character.clones.nextJump');
  return readyAt > now ? (
    <ListRow
      title={title}
      value={formatIn(readyAt - now)}
      valueTone="plain"
      subValue={formatDayTime(readyAt, now)}
    />
  ) : (
    <ListRow
      title={title}
      trailing={<Pill tone="good" icon="check" label={t('character.clones.ready')} />}
    />
  );
}

function JumpCloneRow({ clone }: { clone: CharacterSheet['jumpClones'][number] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const count = clone.implants.length;
  return (
    <>
      <ListRow
        title={<PlaceName place={clone} />}
        subtitle={joinFacts(
          clone.name,
          count > 0 ? t('character.clones.implants', { count }) : t('character.implants.none')
        )}
        {...(count > 0 && { isExpanded, onPress: () => setIsExpanded(!isExpanded) })}
      />
      {isExpanded &&
        clone.implants.map(({ typeId, typeName }) => (
          <ListRow
            key={typeId}
            indent={1}
            leading={<TypeIcon typeId={typeId} />}
            title={typeLabel(typeName)}
            titleTone="soft"
          />
        ))}
    </>
  );
}

export function CloneRows({
  character,
  sheet,
}: {
  character: RosterCharacter;
  sheet: CharacterSheet;
}) {
  const { home, jumpClones, jumpSkills } = sheet;
  const now = useNow();
  if (!home) return null;

  const skills = withFinishedLevels(jumpSkills, character.queue, now);
  const readyAt = home.lastJumpAt === null ? now : nextCloneJumpAt(home.lastJumpAt, skills);
  return (
    <RowGroup label={t('character.clones.title')} testID="character-clones">
      {jumpClones.length > 0 ? (
        <NextJumpRow readyAt={readyAt} now={now} />
      ) : (
        <ListRow title={t('character.clones.none')} titleTone="muted" />
      )}
      {jumpClones.map((clone) => (
        <JumpCloneRow key={clone.cloneId} clone={clone} />
      ))}
      {home.placeId !== null && (
        <ListRow title={<PlaceName place={home} />} subtitle={t('character.clones.home')} />
      )}
    </RowGroup>
  );
}
