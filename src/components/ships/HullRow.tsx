import type { BrowsedHull } from '@/features/ships/browse';
import { describeHull, raceNameOf } from '@/features/ships/hull';
import { formatWait } from '@/features/skills/effort';
import { t } from '@/i18n';
import { TypeIcon } from '../game';
import { ReadyPill } from '../skills/ReadyPill';
import { ListRow, Pill } from '../ui';

interface HullRowProps extends BrowsedHull {
  /** False under a heading that names the class. */
  showsClass: boolean;
  isSelected?: boolean;
  onPress(): void;
}

export function HullRow({ hull, readiness, owned, showsClass, ...press }: HullRowProps) {
  return (
    <ListRow
      {...press}
      testID="hull-row"
      leading={<TypeIcon typeId={hull.id} icon="rocket-launch-outline" />}
      title={hull.name}
      subtitle={showsClass ? describeHull(hull) : raceNameOf(hull)}
      trailing={
        (owned > 0 || readiness?.isReady) && (
          <>
            {owned > 0 && <Pill tone="accent" label={t('ships.owned')} />}
            {readiness?.isReady && (
              <ReadyPill label={t('ships.ability.canFly')} needsOmega={readiness.needsOmega} />
            )}
          </>
        )
      }
      value={readiness && !readiness.isReady ? formatWait(readiness) : null}
    />
  );
}
