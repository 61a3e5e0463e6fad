import { StyleSheet } from 'react-native';
import { space, typeScale } from '@/design/tokens';
import { typeLabel } from '@/features/names';
import { useWhereabouts } from '@/hooks/character';
import { PlaceName } from '../game';
import { AppText, HStack, Icon } from '../ui';

export function Whereabouts({ characterId }: { characterId: number }) {
  const { place, ship } = useWhereabouts(characterId) ?? {};
  return (
    <HStack style={styles.line} testID="whereabouts">
      {place && (
        <AppText variant="caption" tone="soft" numberOfLines={1} style={styles.words}>
          <PlaceName place={place} />
        </AppText>
      )}
      {ship && (
        <HStack gap="xs" style={styles.ship}>
          <Icon name="rocket-launch-outline" size="xs" tone="muted" />
          <AppText variant="caption" tone="soft" numberOfLines={1} style={styles.words}>
            {typeLabel(ship.typeName)}
          </AppText>
        </HStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Holds its height while it loads, so that the tabs stay still.
  line: { minHeight: typeScale.caption.lineHeight, paddingHorizontal: space.gutter },
  words: { flexShrink: 1 },
  ship: { maxWidth: '50%' },
});
