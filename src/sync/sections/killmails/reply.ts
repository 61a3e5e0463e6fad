import { z } from 'zod';
import { id, maybe, time } from '@/api/replyBody';
import type { Killmail, LostItem } from '@/features/killmails/killmail';

const BLUEPRINT_COPY = 2;

const item: z.ZodType<LostItem> = z
  .object({
    item_type_id: id,
    flag: z.number(),
    singleton: z.number(),
    quantity_dropped: z.number().default(0),
    quantity_destroyed: z.number().default(0),
    items: z.array(z.lazy(() => item)).optional(),
  })
  .transform((row) => ({
    typeId: row.item_type_id,
    flag: row.flag,
    isCopy: row.singleton === BLUEPRINT_COPY,
    dropped: row.quantity_dropped,
    destroyed: row.quantity_destroyed,
    contents: row.items,
  }));

const party = z.object({
  character_id: maybe(id),
  corporation_id: maybe(id),
  alliance_id: maybe(id),
  faction_id: maybe(id),
});

const partyOf = (row: z.infer<typeof party>) => ({
  characterId: row.character_id,
  corporationId: row.corporation_id,
  allianceId: row.alliance_id,
  factionId: row.faction_id,
});

const attacker = party
  .extend({
    ship_type_id: maybe(id),
    weapon_type_id: maybe(id),
    damage_done: z.number(),
    final_blow: z.boolean(),
  })
  .transform((row) => ({
    ...partyOf(row),
    shipTypeId: row.ship_type_id,
    weaponTypeId: row.weapon_type_id,
    damage: row.damage_done,
    isFinalBlow: row.final_blow,
  }));

export const killmailReply: z.ZodType<Killmail> = z
  .object({
    killmail_time: time,
    solar_system_id: id,
    victim: party.extend({
      ship_type_id: id,
      damage_taken: z.number(),
      items: z.array(item).default([]),
    }),
    attackers: z.array(attacker),
  })
  .transform(({ killmail_time, solar_system_id, victim, attackers }) => ({
    time: killmail_time,
    placeId: solar_system_id,
    victim: {
      ...partyOf(victim),
      shipTypeId: victim.ship_type_id,
      weaponTypeId: null,
      damage: victim.damage_taken,
      isFinalBlow: false,
    },
    attackers,
    items: victim.items,
  }));
