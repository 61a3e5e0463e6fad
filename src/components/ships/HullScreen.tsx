import { formatQuantity } from '@/features/format';
import type { BrowsedHull } from '@/features/ships/browse';
import { describeHull, levelsToPlan } from '@/features/ships/hull';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { useImages } from '@/hooks/core';
import { useActiveCharacter } from '@/hooks/roster';
import { useTrainee } from '@/hooks/skills';
import { t } from '@/i18n';
import { AddToPlanBar } from '../plans/AddToPlanBar';
import { ActiveCharacterScreen } from '../skills/ActiveCharacterScreen';
import { NeedsOmegaPill, ReadyPill } from '../skills/ReadyPill';
import { RequirementTree } from '../skills/RequirementTree';
import { RosterRanking } from '../skills/RosterRanking';
import { Pill, Showcase } from '../ui';
import { HullPlaces } from './HullPlaces';
import { SHIP_SECTION_IDS } from './sections';

function HullShowcase({ hull, readiness, owned }: BrowsedHull) {
  const picture = useImages().type(hull.id, 'render', 512);
  return (
    <Showcase uri={picture} icon="rocket-launch-outline">
      {readiness?.isReady && (
        <ReadyPill label={t('ships.ability.canFly')} needsOmega={readiness.needsOmega} />
      )}
      {readiness?.isReady === false && (
        <>
          <Pill tone="attention" icon="close" label={t('ships.ability.cannotFly')} />
          {readiness.needsOmega && <NeedsOmegaPill />}
        </>
      )}
      {owned > 0 && (
        <Pill
          tone="accent"
          icon="cube-outline"
          label={t('ships.ownedCount', { count: owned, quantity: formatQuantity(owned) })}
        />
      )}
    </Showcase>
  );
}

export function HullScreen({ catalogue, ...browsed }: BrowsedHull & { catalogue: SkillCatalogue }) {
  const { hull, readiness } = browsed;
  const [active, setActiveId] = useActiveCharacter();
  const trainee = useTrainee(active?.id).data ?? null;
  const levels = levelsToPlan(hull, readiness);
  return (
    <ActiveCharacterScreen
      title={hull.name}
      subtitle={describeHull(hull)}
      parent="/ships"
      sectionIds={SHIP_SECTION_IDS}
      testID="hull-screen">
      <RosterRanking
        header={
          <>
            <HullShowcase {...browsed} />
            <RequirementTree
              label={t('ships.requiredSkills')}
              requires={hull.requires}
              trainee={trainee}
              catalogue={catalogue}
            />
            <HullPlaces typeId={hull.id} />
          </>
        }
        steps={hull.steps}
        catalogue={catalogue}
        label={t('ships.whoCanFly')}
        readyLabel={t('ships.ability.canFly')}
        chosenId={active?.id}
        onChoose={setActiveId}
      />
      {levels.length > 0 && (
        <AddToPlanBar goal={{ name: hull.name, levels }} catalogue={catalogue} />
      )}
    </ActiveCharacterScreen>
  );
}
