import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** A decorative picture over its parent's placeholder, which shows until it loads or if it fails. */
export function CoverImage({ uri, onLoad }: { uri?: string | null; onLoad?: () => void }) {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return null;
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      draggable={false}
      onLoad={onLoad}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
