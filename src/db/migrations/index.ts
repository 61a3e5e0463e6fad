import { roster } from './001-roster';
import { gameData } from './002-gameData';
import { sync } from './003-sync';
import { character } from './004-character';

/** Run in name order. A released migration never changes: add the next number. */
export const migrations = {
  '001-roster': roster,
  '002-gameData': gameData,
  '003-sync': sync,
  '004-character': character,
};
