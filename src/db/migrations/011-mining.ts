import { statements } from './statements';

export const mining = statements();
