import { z } from 'zod';
import { ALERT_KINDS } from '../agenda/kinds';
import { planNameSchema } from '../plans/plan';
import { settingsSchema } from '../settings/settings';

export const BACKUP_FORMAT = 'muster-backup';
export const BACKUP_VERSION = 1;

const id = z.int().positive();
const time = z.int().min(Date.parse('0000-01-01')).max(Date.UTC(10_000, 0));
const day = z.iso.date();
const flag = z.literal([0, 1]);

/** All that any version of the format promises of its first line. */
export const stampSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const plan = z.object({
  id: z.string().min(1),
  name: planNameSchema,
  characterId: id.nullable(),
  createdAt: time,
  steps: z.array(z.object({ skillId: id, level: z.int().min(1).max(5) })).readonly(),
});

const account = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  trainingSlots: z.int().min(0),
  memberIds: z.array(id),
});

const character = z.object({
  id,
  name: z.string(),
  ownerHash: z.string(),
  scopes: z.string(),
  trainingEndsAt: time.nullable(),
});

/** The first line: everything that is small. */
export const profileSchema = stampSchema.extend({
  madeAt: time,
  // Suggestions, such as to allow notifications, are for each device to dismiss.
  settings: settingsSchema.omit({ dismissedSuggestions: true }),
  /** In the player's own order. */
  characters: z.array(character),
  directors: z.array(z.object({ characterId: id, corporationId: id, corporationName: z.string() })),
  accounts: z.array(account),
  mutedAlerts: z.array(z.object({ ownerId: id, kind: z.enum(ALERT_KINDS) })),
  chosenClones: z.array(z.object({ characterId: id, clone: z.enum(['alpha', 'omega']) })),
  skillFarms: z.array(z.object({ characterId: id })),
  plans: z.array(plan),
});

const snapshot = z.object({ ownerId: id, day, wallet: z.number(), assets: z.number() });

const journalEntry = z.object({
  ownerId: id,
  division: z.int(),
  entryId: z.int(),
  at: time,
  kind: z.string(),
  amount: z.number().nullable(),
  balance: z.number().nullable(),
  description: z.string(),
  reason: z.string().nullable(),
  firstPartyId: z.int().nullable(),
  secondPartyId: z.int().nullable(),
});

const transaction = z.object({
  ownerId: id,
  division: z.int(),
  transactionId: z.int(),
  at: time,
  typeId: z.int(),
  quantity: z.number(),
  unitPrice: z.number(),
  isBuy: flag,
  isForCorporation: flag,
  clientId: z.int(),
  placeId: z.int(),
});

const miningEntry = z.object({
  characterId: id,
  day,
  systemId: z.int(),
  typeId: z.int(),
  quantity: z.number(),
});

/** Every later line: some rows of one kind of history. */
export const historyPageSchema = z.discriminatedUnion('history', [
  z.object({ history: z.literal('wealth'), rows: z.array(snapshot) }),
  z.object({ history: z.literal('journal'), rows: z.array(journalEntry) }),
  z.object({ history: z.literal('transactions'), rows: z.array(transaction) }),
  z.object({ history: z.literal('mining'), rows: z.array(miningEntry) }),
]);

export type Profile = z.infer<typeof profileSchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type HistoryKind = HistoryPage['history'];

export type OwnedRow = { ownerId: number } | { characterId: number };

export const ownerOf = (row: OwnedRow) => ('ownerId' in row ? row.ownerId : row.characterId);
