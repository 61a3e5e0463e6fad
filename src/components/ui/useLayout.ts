import { useWindowDimensions } from 'react-native';
import { layoutFor } from '@/design/layout';

export function useLayout() {
  return layoutFor(useWindowDimensions());
}
