import { useMemo } from 'react';
import { EVERY_HULL, hullSections } from '@/features/ships/browse';
import { useActiveCharacter } from '@/hooks/roster';
import { useBrowsedHulls } from '@/hooks/ships';
import { useSkillCatalogue } from '@/hooks/skills';
import { t } from '@/i18n';
import { NotFoundScreen, Split, useDetailParam } from '../shell';
import { PendingRead, PendingScreen } from '../shell/PendingRead';
import { ActiveCharacterScreen } from '../skills/ActiveCharacterScreen';
import { ScrollPage, useLayout } from '../ui';
import { HullList } from './HullList';
import { HullScreen } from './HullScreen';
import { SHIP_SECTION_IDS } from './sections';

/** Every hull and the chosen one: side by side on a tablet, and `alone` on a phone. */
export function ShipsScreen({ alone }: { alone: 'list' | 'detail' }) {
  const { isSplit } = useLayout();
  const [active] = useActiveCharacter();
  const [chosenId, open] = useDetailParam('typeId', (id) => `/ships/${id}`);
  const catalogue = useSkillCatalogue().data;
  const hasList = isSplit || alone === 'list';
  const read = useBrowsedHulls(active?.id, hasList ? undefined : Number(chosenId));
  const hulls = read.data;
  const shown = useMemo(() => {
    if (chosenId) return hulls?.find(({ hull }) => String(hull.id) === chosenId);
    return hulls && hullSections(hulls, EVERY_HULL)[0]?.rows[0];
  }, [chosenId, hulls]);

  function detail() {
    if (!hulls || !catalogue) {
      return <PendingScreen title={t('ships.one')} parent="/ships" reads={[read]} />;
    }
    if (!shown) return <NotFoundScreen parent="/ships" />;
    return <HullScreen key={shown.hull.id} {...shown} catalogue={catalogue} />;
  }

  return (
    <Split
      alone={alone}
      detail={detail()}
      list={
        <ActiveCharacterScreen
          title={t('ships.title')}
          sectionIds={SHIP_SECTION_IDS}
          testID="ships-screen">
          {hulls ? (
            <HullList
              hulls={hulls}
              selectedId={isSplit ? shown?.hull.id : undefined}
              onOpen={open}
            />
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
