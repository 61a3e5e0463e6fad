import { t } from '@/i18n';
import { showToast } from '../ui';

/** For a save that has no dialog to report in: `save().catch(toastFailure)`. */
export function toastFailure() {
  showToast(t('shell.saveFailed'), 'bad');
}
