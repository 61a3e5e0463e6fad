import { statements } from './statements';

export const planets = statements();
