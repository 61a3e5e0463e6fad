import { router, useLocalSearchParams } from 'expo-router';
import type { Option } from '../ui';

/** Props for `Tabs` whose choice is kept in the route, so that a link can open any of them. */
export function useViewParam<View extends string>(options: readonly Option<View>[], usual: View) {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return {
    options,
    value: options.find(({ value }) => value === view)?.value ?? usual,
    onChange: (chosen: View) => router.setParams({ view: chosen }),
  };
}
