import { formatCount, formatQuantity, joinFacts } from '@/features/format';
import type { WreckLine } from '@/features/killmails/wreck';
import { typeLabel } from '@/features/names';
import { t } from '@/i18n';
import { TypeIcon } from '../game';
import { ListRow } from '../ui';

export function WreckRow({ line }: { line: WreckLine }) {
  const { typeId, categoryId, isCopy, isInside, quantity, fate, value } = line;
  return (
    <ListRow
      testID="wreck-row"
      indent={isInside ? 1 : 0}
      leading={
        <TypeIcon
          typeId={typeId}
          categoryId={categoryId}
          isCopy={isCopy}
          size={isInside ? 'xs' : 'sm'}
        />
      }
      title={typeLabel(line.name)}
      titleTone={isInside ? 'soft' : undefined}
      subtitle={joinFacts(
        quantity > 1 && formatQuantity(quantity),
        isCopy && t('killmails.blueprintCopy')
      )}
      value={value === null ? t('common.noValue') : formatCount(value)}
      valueTone={value ? 'isk' : 'muted'}
      subValue={t(`killmails.fates.${fate}`)}
      subValueTone={fate === 'dropped' ? 'good' : 'muted'}
    />
  );
}
