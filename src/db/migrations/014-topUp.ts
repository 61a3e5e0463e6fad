import { statements } from './statements';

export const topUp = statements();
