import { useMutation } from '@tanstack/react-query';
import type { SheetFilters, SheetName } from '@/db/csv/sheets';
import { shareCsv } from '@/sync/csv';
import { useCore } from './core';

export function useCsvExport<Name extends SheetName>(sheet: Name, filter: SheetFilters[Name]) {
  const core = useCore();
  return useMutation({ mutationFn: () => shareCsv(core, sheet, filter) });
}
