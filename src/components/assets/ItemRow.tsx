import { StyleSheet } from 'react-native';
import type { AssetRow } from '@/db/assets/rows';
import { itemCountLabel, stowageLabel } from '@/features/assets/wording';
import { formatCompact, formatQuantity, joinFacts } from '@/features/format';
import { partyLabel, typeLabel } from '@/features/names';
import { t } from '@/i18n';
import { Portrait, TypeIcon } from '../game';
import { AppText, HStack, ListRow, Toned } from '../ui';

interface ItemRowProps {
  item: AssetRow;
  /** A hit is valued without its contents, as in its search's total. Contents need no directions. */
  seenAs: 'stored' | 'hit' | 'contents';
  ownerIn?: 'subtitle' | 'column';
  isSelected?: boolean;
  onPress?: () => void;
}

export function ItemRow({ item, seenAs, ownerIn, isSelected, onPress }: ItemRowProps) {
  const type = typeLabel(item.typeName);
  const owner = partyLabel(item.ownerName);
  const value = item.value + (seenAs === 'hit' ? 0 : item.insideValue);
  const unpriced = t(item.isCopy ? 'assets.copy' : 'common.noValue');

  return (
    <ListRow
      leading={
        <TypeIcon typeId={item.typeId} categoryId={item.categoryId} isCopy={!!item.isCopy} />
      }
      title={
        <>
          {item.ownName || type}
          {item.quantity !== 1 && <Toned tone="soft"> {formatQuantity(item.quantity)}</Toned>}
        </>
      }
      subtitle={joinFacts(
        item.ownName && type,
        ownerIn === 'subtitle' && owner,
        !!item.isFlown && t('assets.flown'),
        seenAs !== 'contents' && stowageLabel(item)
      )}
      trailing={
        ownerIn === 'column' && (
          <HStack style={styles.owner}>
            <Portrait id={item.ownerId} size="sm" />
            <AppText variant="detail" tone="soft" style={styles.name}>
              {owner}
            </AppText>
          </HStack>
        )
      }
      value={value > 0 ? formatCompact(value) : unpriced}
      valueTone={value > 0 ? 'isk' : undefined}
      subValue={item.insideCount > 0 ? itemCountLabel(item.insideCount) : null}
      subValueTone="accent"
      isSelected={isSelected}
      onPress={onPress}
      testID="asset-row"
    />
  );
}

const styles = StyleSheet.create({ owner: { width: 220 }, name: { flexShrink: 1 } });
