import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stacks';
import { useLayout } from './useLayout';

interface TileProps {
  icon: IconName;
  title: string;
  value: string;
  valueTone?: Tone;
  note?: string;
  noteTone?: Tone;
  onPress: () => void;
  testID?: string;
}

/** A live figure that opens its view. It belongs in a `TileGrid`. */
export function Tile({
  icon,
  title,
  value,
  valueTone,
  note,
  noteTone = 'muted',
  ...props
}: TileProps) {
  const { isCompact, isShort, isSplit, isStacked, hasLargeText } = useLayout();
  const abreast = (isShort || isSplit) && !hasLargeText ? 4 : 2;
  const columns = isStacked ? 1 : abreast;
  return (
    // One tile too many cannot fit at this basis, and the rest grow to fill the row.
    <Card
      style={[styles.tile, !isCompact && styles.roomy, { flexBasis: `${100 / (columns + 1)}%` }]}
      {...props}>
      <HStack style={styles.heading}>
        <Icon name={icon} size="sm" tone="accent" />
        <AppText variant="strong" tone="soft" style={styles.title}>
          {title}
        </AppText>
      </HStack>
      <AppText variant={isCompact ? 'figure' : 'title'} tone={valueTone}>
        {value}
      </AppText>
      {note ? (
        <AppText variant="caption" tone={noteTone}>
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, gap: space.xxs, paddingVertical: space.gutter },
  roomy: { paddingVertical: space.xl },
  heading: { marginBottom: space.sm },
  title: { flexShrink: 1 },
});
