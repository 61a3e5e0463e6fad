import { router } from 'expo-router';
import type { AssetRow, HolderKey } from '@/db/assets/rows';
import { byCompartment } from '@/features/assets/compartments';
import { stackAlike } from '@/features/assets/stacks';
import { itemCountLabel, stowageLabel } from '@/features/assets/wording';
import { formatAmount, formatCompactIsk, joinFacts } from '@/features/format';
import { partyLabel, typeLabel } from '@/features/names';
import { useContents, useHolder } from '@/hooks/assets';
import { t } from '@/i18n';
import { PlaceName, Portrait, TypeIcon } from '../game';
import { ReadState, Screen } from '../shell';
import {
  AppText,
  Card,
  EmptyState,
  Figure,
  GroupedList,
  IconButton,
  ListRow,
  useLayout,
} from '../ui';
import { ItemRow } from './ItemRow';
import { ASSET_SECTION_IDS } from './sectionIds';
import { ASSETS_PATH, useOpenHolder } from './useOpenHolder';

/** What is inside one ship or container. */
export function HolderScreen({ holderKey }: { holderKey: HolderKey }) {
  const { data: holder } = useHolder(holderKey);
  const contents = useContents(holderKey);
  const [, open] = useOpenHolder();
  const { isSplit } = useLayout();
  const type = holder ? typeLabel(holder.typeName) : t('assets.contents');

  return (
    <Screen
      title={holder?.ownName || type}
      subtitle={holder?.ownName ? type : undefined}
      leading={holder && <TypeIcon typeId={holder.typeId} />}
      actions={
        isSplit && (
          <IconButton
            variant="bare"
            icon="close"
            label={t('common.close')}
            onPress={() => router.setParams({ inside: undefined })}
          />
        )
      }
      parent={ASSETS_PATH}
      ownerIds={[holderKey.ownerId]}
      sectionIds={ASSET_SECTION_IDS}
      testID="holder-screen">
      <GroupedList
        header={holder && <HolderFacts holder={holder} />}
        sections={byCompartment(stackAlike(contents.data ?? []))}
        keyOf={(item) => item.itemId}
        renderRow={(item) => (
          <ItemRow
            item={item}
            seenAs="contents"
            onPress={item.insideCount > 0 ? () => open(item) : undefined}
          />
        )}
        onEndReached={contents.loadMore}
        empty={
          <ReadState read={contents}>
            <EmptyState
              icon="package-variant"
              title={t('assets.gone.title')}
              message={t('assets.gone.message')}
            />
          </ReadState>
        }
      />
    </Screen>
  );
}

function HolderFacts({ holder }: { holder: AssetRow }) {
  return (
    <>
      <Card>
        <Figure
          label={t('assets.figures.value')}
          value={formatAmount(holder.value + holder.insideValue)}
          unit={t('common.unit.isk')}
          testID="holder-value"
        />
        <AppText variant="detail" tone="soft">
          {t('assets.ofWhichInside', {
            value: formatCompactIsk(holder.insideValue),
            items: itemCountLabel(holder.insideCount),
          })}
        </AppText>
      </Card>
      <ListRow
        position="only"
        leading={<Portrait id={holder.ownerId} />}
        title={<PlaceName place={holder} />}
        subtitle={joinFacts(
          partyLabel(holder.ownerName),
          !!holder.isFlown && t('assets.flown'),
          stowageLabel(holder)
        )}
      />
    </>
  );
}
