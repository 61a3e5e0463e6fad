import { attributes } from './attributes';
import { balances } from './balances';
import { clones } from './clones';
import { implants } from './implants';
import { location } from './location';
import { queue } from './queue';
import { roles } from './roles';
import { ship } from './ship';
import { skills } from './skills';

export const characterSections = [
  skills,
  queue,
  balances,
  location,
  ship,
  attributes,
  implants,
  clones,
  roles,
];
