import type { AlertKind } from '@/features/agenda/kinds';
import type { IconName } from '../ui';

export const KIND_ICONS: Record<AlertKind, IconName> = {
  training: 'school',
  jobs: 'factory',
  extractors: 'earth',
  orders: 'swap-vertical',
  contracts: 'file-sign',
};
