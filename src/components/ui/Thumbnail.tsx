import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/design/tokens';
import { CoverImage } from './CoverImage';
import { Icon, type IconName } from './Icon';

const SIZES = { xs: 24, sm: 36, md: 48, lg: 72 };

export interface ThumbnailProps {
  uri?: string | null;
  /** Shows until the picture loads. */
  icon?: IconName;
  size?: keyof typeof SIZES;
}

export function Thumbnail({ uri, icon = 'cube-outline', size = 'sm' }: ThumbnailProps) {
  // Item pictures are partly transparent, so the icon cannot stay underneath.
  const [loadedUri, setLoadedUri] = useState<typeof uri>();
  return (
    <View aria-hidden style={[styles.frame, { width: SIZES[size], height: SIZES[size] }]}>
      {(!uri || uri !== loadedUri) && <Icon name={icon} size={size} tone="muted" />}
      <CoverImage uri={uri} onLoad={() => setLoadedUri(uri)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.sm,
    backgroundColor: palette.overlay,
  },
});
