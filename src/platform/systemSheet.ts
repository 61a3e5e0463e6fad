import { delay } from 'es-toolkit';
import { Platform } from 'react-native';

const CLOSING_TIME = 600;

/**
 * iOS can answer while its own sheet is still closing, gives no word when that has gone, and until
 * then can refuse to present a dialog. React Native does not try a second time.
 */
export async function systemSheetClosed() {
  if (Platform.OS === 'ios') await delay(CLOSING_TIME);
}
