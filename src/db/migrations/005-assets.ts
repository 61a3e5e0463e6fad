import { statements } from './statements';

export const assets = statements();
