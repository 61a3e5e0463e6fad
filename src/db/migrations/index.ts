import { roster } from './001-roster';
import { gameData } from './002-gameData';
import { sync } from './003-sync';
import { character } from './004-character';
import { assets } from './005-assets';
import { wealth } from './006-wealth';
import { wallet } from './007-wallet';
import { orders } from './008-orders';
import { contracts } from './009-contracts';
import { industry } from './010-industry';
import { mining } from './011-mining';
import { planets } from './012-planets';
import { plans } from './013-plans';
import { topUp } from './014-topUp';
import { killmails } from './015-killmails';
import { accounts } from './016-accounts';

/** Lists of statements, in order. A released migration never changes: add the next number. */
export const migrations = [
  roster,
  gameData,
  sync,
  character,
  assets,
  wealth,
  wallet,
  orders,
  contracts,
  industry,
  mining,
  planets,
  plans,
  topUp,
  killmails,
  accounts,
];
