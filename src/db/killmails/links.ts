import { sql } from 'kysely';
import { insertRows } from '../bulk';
import type { Db } from '../tables';

interface Listing {
  id: number;
  hash: string;
  value?: number | null;
}

/** Notes that a character took part in these. A refused one gets another try under a new hash. */
export async function linkKillmails(db: Db, characterId: number, listings: readonly Listing[]) {
  const hasNewHash = sql`(state = 'refused' and hash != excluded.hash)`;
  await sql`insert into killmails (id, hash, killboardValue)
    select value ->> 'id', value ->> 'hash', nullif(value ->> 'value', 0)
    from json_each(${JSON.stringify(listings)}) where true
    on conflict do update set
      killboardValue = coalesce(excluded.killboardValue, killboardValue),
      hash = iif(${hasNewHash}, excluded.hash, hash),
      state = iif(${hasNewHash}, 'wanted', state)
    where ${hasNewHash} or killboardValue is not coalesce(excluded.killboardValue, killboardValue)
  `.execute(db);
  const links = listings.map(({ id }) => ({ characterId, killmailId: id }));
  await insertRows(db, 'killmailLinks', links);
}
