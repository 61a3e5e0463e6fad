import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { searchWords } from '@/features/search';
import { skillGroups, type SkillGroup } from '@/features/skills/browse';
import type { Skill, SkillCatalogue } from '@/features/skills/catalogue';
import { trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { GroupedList, ListRow, NoMatches, RowGroup, SearchField, type ListSection } from '../ui';
import { SkillProgressRow } from './SkillProgressRow';

interface SkillListProps {
  catalogue: SkillCatalogue;
  trainee: Trainee | null;
  selected: Skill | undefined;
  onOpen(skillId: number): void;
}

function tallyOf({ skills }: SkillGroup, trainee: Trainee | null) {
  if (!trainee) return t('skills.count', { count: skills.length });
  const trained = skills.filter(({ id }) => trainedLevelOf(trainee, id) > 0).length;
  return t('skills.trainedOf', { trained, total: skills.length });
}

export function SkillList({ catalogue, trainee, selected, onOpen }: SkillListProps) {
  const [search, setSearch] = useState('');
  const [openGroups, setOpenGroups] = useState(selected ? [selected.groupName] : []);
  const groups = useMemo(() => skillGroups(catalogue, search), [catalogue, search]);

  function sectionOf(group: SkillGroup): ListSection<Skill> {
    const { name, skills } = group;
    if (searchWords(search).length > 0) return { key: name, label: name, rows: skills };
    const isOpen = openGroups.includes(name);
    const lead = (
      <ListRow
        title={name}
        titleTone={isOpen ? 'accent' : 'plain'}
        value={tallyOf(group, trainee)}
        isExpanded={isOpen}
        onPress={() => setOpenGroups(xor(openGroups, [name]))}
      />
    );
    return { key: name, lead, rows: isOpen ? skills : [] };
  }

  function renderRow({ id, name, rank }: Skill) {
    const row = {
      testID: 'skill-row',
      title: name,
      isSelected: id === selected?.id,
      onPress: () => onOpen(id),
    };
    if (!trainee) return <ListRow {...row} value={t('skills.rank', { rank })} />;
    return <SkillProgressRow {...row} skillId={id} trainee={trainee} catalogue={catalogue} />;
  }

  return (
    <GroupedList
      header={
        <>
          <RowGroup>
            <ListRow
              hasChevron
              icon="playlist-edit"
              title={t('plans.title')}
              subtitle={t('skills.plansHint')}
              onPress={() => router.push('/plans')}
            />
          </RowGroup>
          <SearchField value={search} onChangeText={setSearch} placeholder={t('skills.search')} />
        </>
      }
      sections={groups.map(sectionOf)}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      empty={<NoMatches />}
    />
  );
}
