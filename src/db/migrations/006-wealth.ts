import { statements } from './statements';

export const wealth = statements();
