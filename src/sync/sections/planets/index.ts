import { colonies } from './colonies';
import { planetNames } from './planetNames';

export const planetSections = [colonies, planetNames];
