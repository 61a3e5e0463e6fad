import { statements } from './statements';

export const killmails = statements();
