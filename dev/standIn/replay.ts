import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { inventLocation, inventNames, inventTypes } from './recording/invent';
import { readRecording, type Recording } from './recording/readRecording';
import type { Killmail, KillmailItem, Pilot, Price, World } from './world/types';

const BLUEPRINT_COPY = 2;

/** What the pilot owns is worth what the recording says, which for some types is nothing. */
function withRecordedPrices(prices: Price[], recording: Recording): Price[] {
  const settled = new Set(
    [...recording.prices, ...recording.pilot.assets].map((row) => row.type_id)
  );
  return [...prices.filter((row) => !settled.has(row.type_id)), ...recording.prices];
}

function recordedKillmails({ killmails, recent }: Recording, prices: Price[]): Killmail[] {
  const averages = new Map(prices.map((row) => [row.type_id, row.average_price]));
  const priceOf = (typeId: number) => averages.get(typeId) ?? 0;

  function valueOf(item: KillmailItem): number {
    if (item.singleton === BLUEPRINT_COPY) return 0;
    const quantity = (item.quantity_destroyed ?? 0) + (item.quantity_dropped ?? 0);
    return quantity * priceOf(item.item_type_id) + sumBy(item.items ?? [], valueOf);
  }

  return killmails.map((detail) => ({
    detail,
    hash:
      recent.find((key) => key.killmail_id === detail.killmail_id)?.killmail_hash ??
      createHash('sha1').update(String(detail.killmail_id)).digest('hex'),
    value: priceOf(detail.victim.ship_type_id) + sumBy(detail.victim.items ?? [], valueOf),
  }));
}

/**
 * Adds one pilot to the world from a folder of recorded replies: `pilot/*.json`,
 * `market/prices.json` and `killmails/*.json`. What they lack is invented.
 */
export function loadReplay(dir: string, world: World): Pilot {
  const recording = readRecording(dir);
  const { pilot } = recording;
  if (!recording.hasLocation) pilot.location = inventLocation(pilot, world);
  pilot.recentKillmailIds = recording.recent.map((key) => key.killmail_id);
  pilot.killboardIds = recording.killmails.map((detail) => detail.killmail_id);

  world.pilots.push(pilot);
  world.prices = withRecordedPrices(world.prices, recording);
  world.killmails.push(...recordedKillmails(recording, world.prices));
  world.names.push(...inventNames(recording, world));
  world.extraTypes.push(...inventTypes(pilot, world));
  return pilot;
}
