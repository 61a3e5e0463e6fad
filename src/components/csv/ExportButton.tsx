import type { SheetFilters, SheetName } from '@/db/csv/sheets';
import { useCsvExport } from '@/hooks/csv';
import { t } from '@/i18n';
import { IconButton, showToast } from '../ui';

interface ExportButtonProps<Name extends SheetName> {
  sheet: Name;
  filter: SheetFilters[Name];
  isDisabled?: boolean;
}

/** Shares every row that a list's filter lets through, however few are loaded. */
export function ExportButton<Name extends SheetName>({
  sheet,
  filter,
  isDisabled,
}: ExportButtonProps<Name>) {
  const { mutateAsync: share, isPending } = useCsvExport(sheet, filter);
  return (
    <IconButton
      variant="bare"
      tone="accent"
      icon="export-variant"
      label={t('csv.export')}
      isBusy={isPending}
      isDisabled={isDisabled}
      onPress={() => share().catch(() => showToast(t('csv.failed'), 'bad'))}
    />
  );
}
