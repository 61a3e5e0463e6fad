import { accounts } from './accounts';
import { agenda } from './agenda';
import { assets } from './assets';
import { backup } from './backup';
import { character } from './character';
import { coaching } from './coaching';
import { common } from './common';
import { contracts } from './contracts';
import { corporations } from './corporations';
import { csv } from './csv';
import { industry } from './industry';
import { killmails } from './killmails';
import { mining } from './mining';
import { notifications } from './notifications';
import { orders } from './orders';
import { planImport } from './planImport';
import { planets } from './planets';
import { plans } from './plans';
import { recovery } from './recovery';
import { roster } from './roster';
import { settings } from './settings';
import { shell } from './shell';
import { ships } from './ships';
import { signIn } from './signIn';
import { skills } from './skills';
import { stats } from './stats';
import { sync } from './sync';
import { wallet } from './wallet';

export const en = {
  accounts,
  agenda,
  assets,
  backup,
  character,
  coaching,
  common,
  contracts,
  corporations,
  csv,
  industry,
  killmails,
  mining,
  notifications,
  orders,
  planImport,
  planets,
  plans,
  recovery,
  roster,
  settings,
  shell,
  ships,
  signIn,
  skills,
  stats,
  sync,
  wallet,
};
