import { setStringAsync } from 'expo-clipboard';
import { t } from '@/i18n';
import { showToast } from '../ui';

/** Puts text on the clipboard, and says whether that worked. */
export async function copyText(text: string, confirmation?: string): Promise<boolean> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (!isCopied) showToast(t('common.actionFailed'), 'bad');
  else if (confirmation) showToast(confirmation);
  return isCopied;
}
