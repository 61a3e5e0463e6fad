import { statements } from './statements';

export const industry = statements();
