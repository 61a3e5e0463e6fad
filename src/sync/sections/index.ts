import { statusRoute } from '@/api/esi';
import type { Route } from '@/api/route';
import type { Section } from '../section';
import { assetSections } from './assets';
import { characterSections } from './character';
import { contractSections } from './contracts';
import { industrySections } from './industry';
import { killmailSections } from './killmails';
import { miningSections } from './mining';
import { orderSections } from './orders';
import { planetSections } from './planets';
import { topUpSections } from './topUp';
import { universeSections } from './universe';
import { walletSections } from './wallet';
import { wealthSections } from './wealth';

export const sections: readonly Section[] = [
  ...universeSections,
  ...characterSections,
  ...assetSections,
  ...wealthSections,
  ...walletSections,
  ...orderSections,
  ...contractSections,
  ...industrySections,
  ...miningSections,
  ...planetSections,
  ...topUpSections,
  ...killmailSections,
];

export const calledRoutes: Route[] = [statusRoute, ...sections.flatMap(({ calls }) => calls)];
