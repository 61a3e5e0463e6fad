import { statements } from './statements';

export const plans = statements();
