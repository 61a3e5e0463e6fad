import { sumBy } from 'es-toolkit';
import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies, palette, portraitGrounds, radius, tones } from '@/design/tokens';
import { initialsOf } from '@/features/format';
import { CountBadge, type CountBadgeProps } from './CountBadge';
import { CoverImage } from './CoverImage';

const SIZES = { xs: 24, sm: 36, md: 48, lg: 72 };

export interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: keyof typeof SIZES;
  isActive?: boolean;
  badge?: CountBadgeProps;
}

function groundFor(name: string) {
  const seed = sumBy(Array.from(name), (letter) => letter.charCodeAt(0));
  return portraitGrounds[seed % portraitGrounds.length];
}

/** A ringed portrait. Screen readers skip it, so the name must be written beside it. */
export function Avatar({ name, uri, size = 'sm', isActive, badge }: AvatarProps) {
  const side = SIZES[size];
  return (
    <View style={[styles.ring, isActive && styles.active, { width: side, height: side }]}>
      <View aria-hidden style={[styles.face, { backgroundColor: groundFor(name) }]}>
        <Text allowFontScaling={false} style={[styles.initials, { fontSize: 3 + side * 0.27 }]}>
          {initialsOf(name)}
        </Text>
        <CoverImage uri={uri} />
      </View>
      {badge && (
        <View style={styles.badge}>
          <CountBadge {...badge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radius.round, backgroundColor: palette.line },
  active: { backgroundColor: tones.accent },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  initials: { color: tones.plain, fontFamily: fontFamilies.display },
  badge: { position: 'absolute', top: -5, right: -6 },
});
