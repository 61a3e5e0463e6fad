import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fontFamilies } from './tokens';

// Imported by subpath, since a package's index would bundle every weight it has.
export const fontFiles = {
  [fontFamilies.display]: Oxanium_600SemiBold,
  [fontFamilies.regular]: Barlow_400Regular,
  [fontFamilies.medium]: Barlow_500Medium,
  [fontFamilies.semibold]: Barlow_600SemiBold,
  ...MaterialCommunityIcons.font,
};
