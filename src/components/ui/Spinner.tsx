import { ActivityIndicator } from 'react-native';
import { tones } from '@/design/tokens';

/** Give it a label unless words beside it already say what is happening. */
export function Spinner({ label }: { label?: string }) {
  return <ActivityIndicator color={tones.accent} aria-label={label} aria-hidden={!label} />;
}
