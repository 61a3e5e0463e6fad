import { statements } from './statements';

export const wallet = statements();
