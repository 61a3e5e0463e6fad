import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bundle, Edition } from '@/features/gameData/bundle';

export async function writeBundle(folder: string, bundle: Bundle, edition: Edition) {
  // One row a line, so that a new edition makes a readable diff.
  const tables = Object.entries(bundle).map(([table, { columns, rows }]) => {
    const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
    return `"${table}":{"columns":${JSON.stringify(columns)},"rows":[\n${lines}\n]}`;
  });
  await writeFile(path.join(folder, 'tables.json'), `{\n${tables.join(',\n')}\n}\n`);
  await writeFile(path.join(folder, 'edition.json'), `${JSON.stringify(edition, null, 2)}\n`);
}
