import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

export const ROWS_PER_PAGE = 1000;

export type PageTaker<Row> = (rows: Row[]) => void;

/** Goes through a long query in the order of a unique key that it selects, a page at a time. */
export async function eachPageByKey<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  key: readonly (keyof Row & string)[],
  take: PageTaker<Row>
) {
  const columns = sql.join(key.map((column) => sql.id(column)));
  const first = query.orderBy(columns).limit(ROWS_PER_PAGE);
  for (let page = first; ;) {
    const rows = (await page.execute()) as Row[];
    const last = rows.at(-1);
    if (!last) return;
    take(rows);
    page = first.where(sql<SqlBool>`(${columns}) > (${sql.join(key.map((name) => last[name]))})`);
  }
}
