import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { findItems } from '@/db/planImport';
import { draftOf } from '@/features/planImport/draft';
import { textOfFile } from '@/features/planImport/fileText';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';
import { game } from '../skills/fixtures';

const connection = openNodeSqlite();
let db;

beforeAll(async () => {
  ({ db } = await openDatabase(connection));
  await seedGameData(db);
});

afterAll(() => connection.close());

export const read = (...lines) =>
  draftOf(lines.join('\n'), game.catalogue, (keys) => findItems(db, keys));

export async function readFile(bytes) {
  const text = await textOfFile({ size: bytes.length, read: async () => bytes });
  return typeof text === 'string' ? read(text) : text;
}

export const reasons = ({ unread }) => unread.map(({ number, reason }) => [number, reason]);

export const itemNames = ({ items }) => items.map(({ name }) => name);
