import type { EsiRoute } from '../route';
import { characterRoutes } from './character';
import { corporationRoutes } from './corporation';
import { partyRoutes } from './parties';
import { generalRoutes } from './general';
import { staticRoutes } from './staticData';

export const esiRoutes: EsiRoute[] = [
  ...characterRoutes,
  ...corporationRoutes,
  ...partyRoutes,
  ...generalRoutes,
  ...staticRoutes,
];
