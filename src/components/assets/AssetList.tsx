import { use, useState } from 'react';
import type { PlaceSection } from '@/db/assets/listing';
import type { AssetRow } from '@/db/assets/rows';
import { FIRST_ROWS_OF_A_PLACE } from '@/features/assets/filter';
import { placeLabel } from '@/features/names';
import { useAssetListing } from '@/hooks/assets';
import { useOwnerScope } from '@/hooks/ownerScope';
import { t } from '@/i18n';
import { ExportButton } from '../csv/ExportButton';
import { OwnerChip, ReadState } from '../shell';
import { PaneContext } from '../shell/Split';
import {
  EmptyState,
  FilterBar,
  GroupedList,
  ListRow,
  NoMatches,
  useLayout,
  type ListSection,
} from '../ui';
import { ItemRow } from './ItemRow';
import { ListTotals } from './ListTotals';
import { PlaceRow } from './PlaceRow';
import { useOpenHolder } from './useOpenHolder';

/** A section stands for its own "Show more" row. */
type Line = AssetRow | PlaceSection;

const GROWTH = 4;

export function AssetList() {
  const { ownerIds, narrowTo } = useOwnerScope();
  const [search, setSearch] = useState('');
  const filter = { ownerIds, search };
  const listing = useAssetListing(filter);
  const [openHolder, open] = useOpenHolder();
  const pane = use(PaneContext);
  const isRoomy = useLayout().isSplit && pane === 'whole';
  const { data, showRows } = listing;
  const isSearch = data?.isSearch;

  function sectionOf(section: PlaceSection): ListSection<Line> {
    const { place, rows, hasMoreRows } = section;
    const isOpen = rows.length > 0;
    const toggle = () => showRows(place.placeId, isOpen ? 0 : FIRST_ROWS_OF_A_PLACE);
    return {
      key: place.placeId,
      lead: <PlaceRow place={place} isOpen={isOpen} onPress={toggle} />,
      rows: hasMoreRows ? [...rows, section] : rows,
    };
  }

  function renderItem(item: AssetRow) {
    const itemId = item.insideCount > 0 ? item.itemId : item.holderId;
    return (
      <ItemRow
        item={item}
        seenAs={isSearch ? 'hit' : 'stored'}
        ownerIn={narrowTo && (isRoomy ? 'column' : 'subtitle')}
        isSelected={item.itemId === openHolder?.itemId}
        onPress={itemId === null ? undefined : () => open({ ownerId: item.ownerId, itemId })}
      />
    );
  }

  const renderShowMore = ({ place, rows }: PlaceSection) => (
    <ListRow
      title={t('assets.showMore')}
      titleTone="accent"
      label={t('assets.showMoreAt', { place: placeLabel(place) })}
      onPress={() => showRows(place.placeId, rows.length * GROWTH)}
    />
  );

  return (
    <GroupedList
      header={
        <>
          {data && <ListTotals listing={data} />}
          <FilterBar value={search} onChangeText={setSearch} placeholder={t('assets.search')}>
            <OwnerChip />
            <ExportButton sheet="assets" filter={filter} isDisabled={!data?.totals.itemCount} />
          </FilterBar>
        </>
      }
      sections={data?.sections.map(sectionOf) ?? []}
      keyOf={(line) => ('place' in line ? 'more' : `${line.ownerId}-${line.itemId}`)}
      shapeOf={(line) => ('place' in line ? 'more' : 'item')}
      renderRow={(line) => ('place' in line ? renderShowMore(line) : renderItem(line))}
      onEndReached={listing.loadMore}
      empty={<ReadState read={listing}>{isSearch ? <NoMatches /> : <NoAssets />}</ReadState>}
      testID="asset-list"
    />
  );
}

function NoAssets() {
  return (
    <EmptyState
      icon="package-variant"
      title={t('assets.empty.title')}
      message={t('assets.empty.message')}
    />
  );
}
