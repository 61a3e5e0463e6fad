import { partition, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { TypeIcon } from '@/components/game';
import { ListRow, Notice, RowGroup, SectionLabel, Skeleton } from '@/components/ui';
import type { ContractItem, ListedContract } from '@/db/contracts';
import { formatCompact, formatCompactIsk, formatQuantity, joinFacts } from '@/features/format';
import { typeLabel } from '@/features/names';
import { useContractItems, type ContractItemsRead } from '@/hooks/contracts';
import { t } from '@/i18n';

// A contract can hold hundreds of stacks, which would bury the parties and dates below them.
const FIRST_ITEMS = 20;

const ICONS = {
  sealed: 'package-variant-closed',
  notFound: 'information-outline',
  offline: 'wifi-off',
  waiting: 'timer-sand',
} as const;

function WhyNone({ read: { whyNone, cause, retry } }: { read: ContractItemsRead }) {
  if (whyNone === 'loading') return <Skeleton rows={2} />;
  if (whyNone !== 'failed')
    return <Notice tone="muted" icon={ICONS[whyNone]} message={t(`contracts.items.${whyNone}`)} />;
  return (
    <Notice
      tone="bad"
      title={t('contracts.items.failed')}
      message={cause ?? t('common.actionFailed')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

function ItemGroup({ label, items }: { label: string; items: ContractItem[] }) {
  const [shown, setShown] = useState(FIRST_ITEMS);
  const value = sumBy(items, (item) => item.value);
  const estimate = t('contracts.items.estimate', { value: formatCompactIsk(value) });
  return (
    <RowGroup label={label} trailing={value > 0 ? estimate : undefined}>
      {items.slice(0, shown).map((item) => (
        <ListRow
          key={`${item.typeId}/${item.isCopy}`}
          leading={
            <TypeIcon
              typeId={item.typeId}
              categoryId={item.categoryId}
              isCopy={item.isCopy === 1}
            />
          }
          title={typeLabel(item.typeName)}
          subtitle={joinFacts(
            formatQuantity(item.quantity),
            item.isCopy === 1 && t('contracts.items.copy')
          )}
          value={item.value > 0 ? formatCompact(item.value) : null}
          testID="contract-item"
        />
      ))}
      {items.length > shown && (
        <ListRow
          title={t('contracts.items.showAll', { total: items.length })}
          titleTone="accent"
          onPress={() => setShown(Infinity)}
        />
      )}
    </RowGroup>
  );
}

export function ContractItems({ contract }: { contract: ListedContract }) {
  const read = useContractItems(contract);
  if (read.items.length === 0) {
    return (
      <View>
        <SectionLabel label={t('contracts.items.title')} />
        <WhyNone read={read} />
      </View>
    );
  }
  const [included, wanted] = partition(read.items, ({ isIncluded }) => isIncluded === 1);
  return (
    <>
      <ItemGroup label={t('contracts.items.included')} items={included} />
      <ItemGroup label={t('contracts.items.wanted')} items={wanted} />
    </>
  );
}
