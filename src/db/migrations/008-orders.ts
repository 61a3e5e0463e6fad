import { statements } from './statements';

export const orders = statements();
