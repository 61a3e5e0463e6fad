import { useMemo } from 'react';
import { skillGroups } from '@/features/skills/browse';
import { useActiveCharacter } from '@/hooks/roster';
import { useSkillCatalogue, useTrainee } from '@/hooks/skills';
import { t } from '@/i18n';
import { NotFoundScreen, Split, useDetailParam } from '../shell';
import { PendingRead, PendingScreen } from '../shell/PendingRead';
import { ScrollPage, useLayout } from '../ui';
import { ActiveCharacterScreen } from './ActiveCharacterScreen';
import { TRAINEE_SECTION_IDS } from './sections';
import { SkillList } from './SkillList';
import { SkillScreen } from './SkillScreen';

/** Every skill and the chosen one: side by side on a tablet, and `alone` on a phone. */
export function SkillsScreen({ alone }: { alone: 'list' | 'detail' }) {
  const { isSplit } = useLayout();
  const [active] = useActiveCharacter();
  const [chosenId, open] = useDetailParam('skillId', (id) => `/skills/${id}`);
  const catalogue = useSkillCatalogue().data;
  const read = useTrainee(active?.id);
  const loaded = catalogue && read.data !== undefined && { catalogue, trainee: read.data };
  const shown = useMemo(() => {
    if (chosenId) return catalogue?.get(Number(chosenId));
    return catalogue && skillGroups(catalogue)[0]?.skills[0];
  }, [catalogue, chosenId]);

  function detail() {
    if (!loaded) return <PendingScreen title={t('skills.one')} parent="/skills" reads={[read]} />;
    if (!shown) return <NotFoundScreen parent="/skills" />;
    return <SkillScreen key={shown.id} skill={shown} {...loaded} />;
  }

  return (
    <Split
      alone={alone}
      detail={detail()}
      list={
        <ActiveCharacterScreen
          title={t('skills.title')}
          sectionIds={TRAINEE_SECTION_IDS}
          testID="skills-screen">
          {loaded ? (
            <SkillList {...loaded} selected={isSplit ? shown : undefined} onOpen={open} />
          ) : (
            <ScrollPage>
              <PendingRead reads={[read]} />
            </ScrollPage>
          )}
        </ActiveCharacterScreen>
      }
    />
  );
}
