import { DAY } from './time';

/** Midnight UTC before this time. It holds all day, so it suits a read's argument. */
export const gameDayStart = (time: number) => time - (time % DAY);
