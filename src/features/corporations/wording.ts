import { t } from '@/i18n';
import type { FailedRegistration } from '../signIn/outcome';

export function whyNotRegistered({ obstacle }: FailedRegistration, name: string): string {
  if (!obstacle) return t('common.actionFailed');
  return t(`corporations.obstacles.${obstacle.reason}`, { ...obstacle, name });
}
