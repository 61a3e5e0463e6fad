import type { AssetListing } from '@/db/assets/listing';
import { formatCompactIsk, formatCount } from '@/features/format';
import { t } from '@/i18n';
import { FigureStrip, type LabelledFigure } from '../ui';

const counted = (name: 'items' | 'places' | 'quantity' | 'stacks', count: number) => ({
  label: t(`assets.figures.${name}`),
  value: formatCount(count),
  testID: `assets-${name}`,
});

export function ListTotals({ listing: { isSearch, totals } }: { listing: AssetListing }) {
  // A search that finds nothing keeps them, or the field below would jump as the player types.
  if (totals.itemCount === 0 && !isSearch) return null;
  const value: LabelledFigure = {
    label: t('assets.figures.value'),
    value: formatCompactIsk(totals.value),
    tone: 'isk',
    testID: 'assets-value',
  };
  const counts = isSearch
    ? [counted('quantity', totals.quantity), counted('stacks', totals.itemCount)]
    : [counted('items', totals.itemCount), counted('places', totals.placeCount)];
  return <FigureStrip figures={[value, ...counts]} />;
}
