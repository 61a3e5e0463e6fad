import { DAY, HOUR, MINUTE } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Pilot } from '../types';
import { generateLayout } from './colonyLayout';
import type { Context } from './context';
import { SITES } from './planets';
import type { Profile } from './profile';

export const MAX_COLONIES = 6;

// Players restart their colonies in one sitting, and tire before the last few.
const HALF_STARTED_COLONY = 3;
const FIRST_FORGOTTEN_COLONY = 4;

export function generateColonies(
  context: Context,
  profile: Profile
): Pick<Pilot, 'planets' | 'layouts'> {
  const { now, random } = context;
  const sites = random.sample(SITES, profile.amounts.colonies ?? 0);
  const length = random.pick([1, 2, 4]) * DAY;
  const lastSitting = now - random.between(3, 20) * HOUR;
  const layouts: Pilot['layouts'] = {};

  const planets = sites.map((site, index) => {
    const sitting = index >= FIRST_FORGOTTEN_COLONY ? lastSitting - length : lastSitting;
    const startedAt = sitting + index * MINUTE;
    const layout = generateLayout(context, site, {
      startedAt,
      endsAt: startedAt + length,
      isHalfStarted: index === HALF_STARTED_COLONY && index === sites.length - 1,
    });
    layouts[site.planet.planet_id] = layout;
    return {
      planet_id: site.planet.planet_id,
      planet_type: site.climate,
      solar_system_id: site.planet.system_id,
      owner_id: profile.id,
      upgrade_level: random.int(4, 5),
      num_pins: layout.pins.length,
      last_update: esiTime(startedAt),
    };
  });
  return { planets, layouts };
}
