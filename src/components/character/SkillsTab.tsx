import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { groupSkills, knownSkills, skillTally } from '@/features/character/skillGroups';
import { formatCompact, formatCount } from '@/features/format';
import { totalSpOf, type RosterCharacter } from '@/features/roster/character';
import { useSkillSheet } from '@/hooks/character';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ReadState } from '../shell';
import { EmptyState, FigureStrip, GroupedList, NoMatches, SearchField } from '../ui';
import { KnownSkillRow, SkillGroupRow } from './SkillRows';

export function SkillsTab({ character }: { character: RosterCharacter }) {
  const sheet = useSkillSheet(character.id);
  const now = useNow();
  const [search, setSearch] = useState('');
  const [openGroups, setOpenGroups] = useState<string[]>([]);
  const skills = useMemo(
    () => (sheet.data ? knownSkills(sheet.data, character.queue, now) : []),
    [sheet.data, character.queue, now]
  );
  const isSearching = search.trim() !== '';

  const sections = groupSkills(skills, search).map((group) => {
    const isOpen = openGroups.includes(group.name);
    const toggle = {
      isExpanded: isOpen,
      onPress: () => setOpenGroups(xor(openGroups, [group.name])),
    };
    return {
      key: group.name,
      lead: <SkillGroupRow group={group} {...(!isSearching && toggle)} />,
      rows: isOpen || isSearching ? group.skills : [],
    };
  });

  const header = (
    <>
      <FigureStrip
        testID="skill-totals"
        figures={[
          {
            label: t('roster.skillPoints'),
            value: formatCompact(totalSpOf(character, now) ?? 0),
            tone: 'accent',
          },
          { label: t('character.skills.known'), value: formatCount(skills.length) },
          {
            label: t('character.skills.mastered'),
            value: formatCount(skillTally(skills).mastered),
          },
        ]}
      />
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('character.skills.find')}
      />
    </>
  );

  const noSkills = (
    <ReadState read={sheet}>
      <EmptyState
        icon="school"
        title={t('character.skills.none')}
        message={t('character.skills.noneMessage')}
      />
    </ReadState>
  );

  return (
    <GroupedList
      header={skills.length > 0 && header}
      sections={sections}
      keyOf={({ skillId }) => skillId}
      renderRow={(skill) => <KnownSkillRow skill={skill} />}
      empty={skills.length > 0 ? <NoMatches /> : noSkills}
    />
  );
}
