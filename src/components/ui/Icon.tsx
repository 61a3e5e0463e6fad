import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { palette, tones, type Tone } from '@/design/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const SIZES = { xs: 14, sm: 18, md: 22, lg: 26, xl: 36 };

interface IconProps {
  name: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone | 'ink';
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 'md', tone = 'soft' }: IconProps) {
  const color = tone === 'ink' ? palette.ink : tones[tone];
  return <MaterialCommunityIcons aria-hidden name={name} size={SIZES[size]} color={color} />;
}
