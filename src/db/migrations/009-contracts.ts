import { statements } from './statements';

export const contracts = statements();
