import { jobs } from './jobs';

export const industrySections = [jobs];
