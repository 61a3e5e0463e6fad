import type { RankedCombatant } from '@/db/killmails/detail';
import { formatCount, formatPercent } from '@/features/format';
import { describeCombatant } from '@/features/killmails/wording';
import { useOwners } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait, TypeIcon } from '../game';
import { HStack, ListRow, Pill, Thumbnail, type ListRowProps } from '../ui';

type CombatantRowProps = Omit<ListRowProps, 'title'> & { combatant: RankedCombatant };

function CombatantRow({ combatant, ...row }: CombatantRowProps) {
  const { characterId, shipTypeId } = combatant;
  const { name, allegiance, arms } = describeCombatant(combatant);
  const isOwn = useOwners().has(characterId ?? 0);
  const emblemId = combatant.corporationId ?? combatant.factionId;

  function picture() {
    if (characterId) return <Portrait id={characterId} name={name} isActive={isOwn} />;
    if (shipTypeId) return <TypeIcon typeId={shipTypeId} icon="rocket-outline" />;
    if (emblemId) return <Portrait id={emblemId} name={name} kind="corporation" />;
    return <Thumbnail icon="help" />;
  }

  return (
    <ListRow
      {...row}
      leading={picture()}
      title={name}
      titleTone={isOwn ? 'accent' : undefined}
      subtitle={[allegiance, arms].filter(Boolean).join('\n')}
      value={formatCount(combatant.damage)}
      valueTone="plain"
    />
  );
}

export function VictimRow({ victim }: { victim: RankedCombatant }) {
  return (
    <CombatantRow combatant={victim} subValue={t('killmails.damageTaken')} testID="victim-row" />
  );
}

interface AttackerRowProps {
  attacker: RankedCombatant;
  damageTaken: number;
}

export function AttackerRow({ attacker, damageTaken }: AttackerRowProps) {
  const isFinalBlow = Boolean(attacker.isFinalBlow);
  const isTopDamage = attacker.rank === 0 && attacker.damage > 0;
  return (
    <CombatantRow
      combatant={attacker}
      subValue={damageTaken > 0 ? formatPercent(attacker.damage / damageTaken) : null}
      footer={
        (isFinalBlow || isTopDamage) && (
          <HStack wraps>
            {isFinalBlow && <Pill tone="attention" icon="flash" label={t('killmails.finalBlow')} />}
            {isTopDamage && <Pill tone="accent" icon="fire" label={t('killmails.topDamage')} />}
          </HStack>
        )
      }
      testID="attacker-row"
    />
  );
}
