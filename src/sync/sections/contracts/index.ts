import type { Section } from '../../section';
import { contractItems } from './contractItems';
import { contracts } from './contracts';

export const contractSections: Section[] = [
  { ...contracts, calls: [...contracts.calls, ...Object.values(contractItems.routes)] },
];
