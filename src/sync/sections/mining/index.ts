import { mining } from './ledger';

export const miningSections = [mining];
