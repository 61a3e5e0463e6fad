import type { Generated } from 'kysely';
import type { Problem } from '@/features/sync/problems';
import type { Flag } from './columns';

export interface SyncTables {
  sectionStatuses: {
    ownerId: number;
    sectionId: string;
    checkedAt: number;
    confirmedAt: number | null;
    dueAt: number;
    wakesWhenDue: Flag;
    failures: number;
    problem: Problem | null;
    httpStatus: number | null;
    skippedRows: number;
  };
  /** What we know of each reply that we hold, so that none is asked for before it expires. */
  heldPages: {
    ownerId: number;
    path: string;
    page: number;
    pageCount: number;
    etag: string | null;
    lastModified: string | null;
    receivedAt: number;
    expiresAt: number;
    rowCount: Generated<number>;
    skippedRows: number;
    /** False while the page waits for the rest of its walk. */
    isStored: Flag;
  };
  /** Lets a walk resume, and a list be rebuilt when only some of its pages have changed. */
  pageBodies: { ownerId: number; path: string; page: number; body: string };
  /** The average price, or else the adjusted one. */
  prices: { typeId: number; price: number };
  /** One row, counting the price lists stored so far. */
  priceList: { edition: number };
  /** Characters, corporations, alliances and factions. Types and places have their own tables. */
  names: { id: number; name: string; kind: string };
  wantedNames: { id: number; isRefused: Generated<0 | 1> };
  /** A structure tells its name only to characters on its access list. */
  wantedStructures: {
    structureId: number;
    characterId: number;
    askedAt: Generated<number | null>;
    isRefused: Generated<0 | 1>;
  };
}
