import { strToU8 } from 'fflate';
import type { Core } from '@/bootstrap/core';
import { sheets, type SheetFilters, type SheetName } from '@/db/csv/sheets';
import { gameDay } from '@/features/time';
import { whilePaused } from './whilePaused';

export function shareCsv<Name extends SheetName>(
  { db, sync, services: { files, clock } }: Core,
  sheet: Name,
  filter: SheetFilters[Name]
) {
  const file = { name: `muster-${sheet}-${gameDay(clock.now())}.csv`, mimeType: 'text/csv' };
  // A sync between two pages would drop some rows from the file, or repeat them.
  return files.share(file, (write) =>
    whilePaused(sync, () => sheets[sheet](db, filter, (text) => write(strToU8(text))))
  );
}
