import { t } from '@/i18n';
import { contractTitle } from '../contracts/wording';
import { formatQuantity } from '../format';
import { typeLabel } from '../names';
import type { NamedPlanet } from '../planets/colony';
import { planetLabel } from '../planets/wording';
import type { RosterCharacter } from '../roster/character';
import { entryLabel } from '../training/wording';
import type { AlertKind } from './kinds';

/** Deadlines of one topic are alike enough to be told in one phrase. */
export const KIND_OF = {
  queue: 'training',
  job: 'jobs',
  extractor: 'extractors',
  sellOrder: 'orders',
  buyOrder: 'orders',
  contract: 'contracts',
  delivery: 'contracts',
} as const satisfies Record<string, AlertKind>;

export type Topic = keyof typeof KIND_OF;

/** The time of an extractor that has no programme. */
export const NEVER_STARTED = 0;

export interface Deadline {
  topic: Topic;
  /** Unique within its topic. */
  id: number;
  /** Who must log in for it. */
  ownerId: number;
  at: number;
  /** The skill, item, planet or contract. Worded on demand, as few of thousands are shown. */
  subject(): string;
}

interface OwnedItem {
  ownerId: number;
  typeName: string | null;
  endsAt: number;
}

export interface DeadlineFacts {
  roster: readonly RosterCharacter[];
  jobs: readonly (OwnedItem & { jobId: number; installerId: number; runs: number })[];
  extractors: readonly (NamedPlanet & {
    pinId: number;
    characterId: number;
    endsAt: number | null;
  })[];
  orders: readonly (OwnedItem & { orderId: number; isBuy: 0 | 1 })[];
  contracts: readonly {
    contractId: number;
    ownerId: number;
    kind: string;
    status: string;
    title: string | null;
    dueAt: number;
    route?: { from: string | null; to: string | null };
  }[];
}

function queueEndOf({ id, queue }: RosterCharacter): Deadline[] {
  const last = queue.at(-1);
  if (!last?.endsAt) return [];
  return [{ topic: 'queue', id, ownerId: id, at: last.endsAt, subject: () => entryLabel(last) }];
}

function contractSubject({ route, ...contract }: DeadlineFacts['contracts'][number]) {
  const { from, to } = route ?? {};
  return from && to ? t('agenda.route', { from, to }) : contractTitle(contract);
}

/** Past and future alike, soonest first. */
export function deadlinesOf({ roster, jobs, extractors, orders, contracts }: DeadlineFacts) {
  const characterIds = new Set(roster.map(({ id }) => id));
  return [
    ...roster.flatMap(queueEndOf),
    ...jobs.map(({ jobId, ownerId, installerId, endsAt, typeName, runs }): Deadline => ({
      topic: 'job',
      id: jobId,
      ownerId: characterIds.has(installerId) ? installerId : ownerId,
      at: endsAt,
      subject: () =>
        runs > 1 ? `${typeLabel(typeName)} ${formatQuantity(runs)}` : typeLabel(typeName),
    })),
    ...extractors.map((extractor): Deadline => ({
      topic: 'extractor',
      id: extractor.pinId,
      ownerId: extractor.characterId,
      at: extractor.endsAt ?? NEVER_STARTED,
      subject: () => planetLabel(extractor),
    })),
    ...orders.map((order): Deadline => ({
      topic: order.isBuy ? 'buyOrder' : 'sellOrder',
      id: order.orderId,
      ownerId: order.ownerId,
      at: order.endsAt,
      subject: () => typeLabel(order.typeName),
    })),
    ...contracts.map((contract): Deadline => ({
      topic: contract.status === 'in_progress' ? 'delivery' : 'contract',
      id: contract.contractId,
      ownerId: contract.ownerId,
      at: contract.dueAt,
      subject: () => contractSubject(contract),
    })),
  ].sort((a, b) => a.at - b.at || a.id - b.id);
}
