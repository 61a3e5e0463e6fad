import { statements } from './statements';

export const accounts = statements();
