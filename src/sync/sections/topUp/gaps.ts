import { listStationGaps, listSystemGaps, listTypeGaps } from '@/db/gameData/gaps';
import { choreOf } from '../../section';
import { lookUp, SLICE } from './lookUp';
import { constellationRoute, stations, systems } from './placeLookups';
import { groups, types } from './typeLookups';

/** Fills in new ships and skills, and any type, station or system that is known by name alone. */
export const gameDataGaps = choreOf({
  id: 'gameDataGaps',
  label: 'sync.sections.gameDataGaps',
  tier: 'idle',
  calls: [types.route, groups.route, stations.route, systems.route, constellationRoute],
  watches: ['wantedTypes', 'itemTypes', 'places', 'solarSystems', 'staticMisses', 'staticRoutes'],
  async run(job) {
    await lookUp(job, types, await listTypeGaps(job.db, SLICE));
    await lookUp(job, stations, await listStationGaps(job.db, SLICE));
    await lookUp(job, systems, await listSystemGaps(job.db, SLICE));
  },
});
