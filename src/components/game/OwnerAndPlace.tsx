import { StyleSheet } from 'react-native';
import type { NamedPlace } from '@/features/names';
import { AppText, HStack, useLayout } from '../ui';
import { PlaceName } from './PlaceName';

/** A row's last line. Long names are cut short, but the place's system, which comes first, shows. */
export function OwnerAndPlace({ owner, place }: { owner?: string; place: NamedPlace }) {
  const { isStacked } = useLayout();
  return (
    <HStack gap="none" wraps={isStacked}>
      {owner ? (
        <AppText variant="caption" tone="soft" numberOfLines={1} style={!isStacked && styles.owner}>
          {owner}
        </AppText>
      ) : null}
      <AppText
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={isStacked ? styles.ownLine : styles.place}>
        {owner && !isStacked ? '\u00a0· ' : null}
        <PlaceName place={place} />
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  owner: { maxWidth: '62%' },
  place: { flex: 1 },
  ownLine: { width: '100%' },
});
