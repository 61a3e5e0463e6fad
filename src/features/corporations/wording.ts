import { t } from '@/i18n';
import type { FailedRegistration } from '../signIn/outcome';
import { faultWords } from '../signIn/wording';

export function failureWords({ fault, obstacle }: FailedRegistration, name: string) {
  if (!obstacle) return faultWords(fault);
  return {
    title: t('corporations.notRegistered', { name }),
    message: t(`corporations.obstacles.${obstacle.reason}`, { ...obstacle, name }),
  };
}
