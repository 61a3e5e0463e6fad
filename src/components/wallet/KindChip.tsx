import { sortBy, union } from 'es-toolkit';
import { Button, ChoiceSheet, FilterChip, useDisclosure } from '@/components/ui';
import { kindLabel } from '@/features/wallet/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useJournalKinds } from '@/hooks/wallet';
import { t } from '@/i18n';

interface KindChipProps {
  kinds: readonly string[];
  onChange(kinds: string[]): void;
}

function choiceLabel([first, ...others]: readonly string[]) {
  if (first === undefined) return t('wallet.kindFilter.all');
  return others.length > 0
    ? t('wallet.kindFilter.some', { count: others.length + 1 })
    : kindLabel(first);
}

export function KindChip({ kinds, onChange }: KindChipProps) {
  const present = useJournalKinds(useOwnerScope().ownerIds) ?? [];
  const [sheet, openSheet] = useDisclosure();
  const options = union(present, kinds).map((kind) => ({ value: kind, label: kindLabel(kind) }));

  function showAll() {
    onChange([]);
    sheet.onClose();
  }

  return (
    <>
      <FilterChip
        opensSheet
        label={choiceLabel(kinds)}
        isActive={kinds.length > 0}
        onPress={openSheet}
        testID="kind-chip"
      />
      <ChoiceSheet
        {...sheet}
        isMultiple
        title={t('wallet.kindFilter.title')}
        header={
          <Button
            label={t('wallet.kindFilter.showAll')}
            isDisabled={kinds.length === 0}
            onPress={showAll}
          />
        }
        options={sortBy(options, ['label'])}
        value={kinds}
        onChange={onChange}
      />
    </>
  );
}
