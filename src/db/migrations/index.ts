import { roster } from './001-roster';
import { gameData } from './002-gameData';

/** Run in name order. A released migration never changes: add the next number. */
export const migrations = {
  '001-roster': roster,
  '002-gameData': gameData,
};
