import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Booking } from '@/features/notifications/plan';
import { upsertRows } from './bulk';
import type { Db } from './tables';

export function listBookings(db: Db): Promise<Booking[]> {
  return db.selectFrom('bookedReminders').selectAll().execute();
}

/** Writes only those that differ from what is `held`. */
export async function replaceBookings(db: Db, held: Booking[], bookings: Booking[]) {
  const changed = differenceBy(bookings, held, ({ key, firesAt }) => `${key} ${firesAt}`);
  const goneKeys = differenceBy(held, bookings, ({ key }) => key).map(({ key }) => key);
  await upsertRows(db, 'bookedReminders', ['key'], changed);
  if (goneKeys.length === 0) return;
  await db
    .deleteFrom('bookedReminders')
    .where('key', 'in', sql<string>`(select value from json_each(${JSON.stringify(goneKeys)}))`)
    .execute();
}
