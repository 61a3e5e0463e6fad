import { Hono } from 'hono';
import { HOUR, MINUTE } from '@/features/time';
import type { ServiceEnv, Setting } from '../exchange';
import { byId, killmailsById, membersOf } from '../world/lookUp';
import type { Killmail, World } from '../world/types';
import { failures } from './failures';

const PAGE_SIZE = 200;
const LAST_PAGE = 100;
const HELD_BACK = 5 * MINUTE;

const QUERY = new RegExp(
  '^/api(?:/(?<side>kills|losses))?/(?<entity>characterID|corporationID|killID)/(?<id>\\d+)' +
    '(?:/year/(?<year>\\d{4})/month/(?<month>\\d\\d?))?(?:/page/(?<page>\\d+))?/$'
);

type Query = Record<string, string | undefined>;

function idsOf(world: World, entity: string | undefined, id: number): number[] {
  if (entity === 'killID') return [id];
  if (entity === 'characterID') return byId(world.pilots, id)?.killboardIds ?? [];
  return membersOf(world, id).flatMap((pilot) => pilot.killboardIds);
}

function search(world: World, { side, entity, id, year, month }: Query): Killmail[] {
  const period = month ? `${year}-${month.padStart(2, '0')}` : '';
  return killmailsById(world, idsOf(world, entity, Number(id))).filter(({ detail }) => {
    const isLoss = [detail.victim.character_id, detail.victim.corporation_id].includes(Number(id));
    return detail.killmail_time.startsWith(period) && (!side || isLoss === (side === 'losses'));
  });
}

function toRow({ detail, hash, value }: Killmail) {
  const players = detail.attackers.filter((attacker) => attacker.character_id).length;
  const droppedValue = Math.round(value * 0.2);
  return {
    ...detail,
    zkb: {
      hash,
      totalValue: value,
      fittedValue: Math.round(value * 0.9),
      droppedValue,
      destroyedValue: value - droppedValue,
      points: 1,
      npc: players === 0,
      solo: players === 1,
      awox: false,
      labels: [players === 0 ? 'npc' : 'pvp'],
    },
  };
}

export function createKillboard({ world, now }: Setting) {
  const app = new Hono<ServiceEnv>().basePath('/zkill/api');

  app.get('/blocked.json', (c) => c.json({ error: 'Too many invalid requests.' }));

  app.get('*', (c) => {
    const { path } = c.env.entry;
    if (c.env.effect.killboard) return failures[c.env.effect.killboard]();
    if (c.req.url.includes('?')) return failures.forbidden();
    if (!path.endsWith('/')) return failures.emptyBody();
    const query = path.match(QUERY)?.groups;
    const page = Number(query?.page ?? 1);
    if (!query || page < 1 || page > LAST_PAGE) return failures.errorBody();

    // Fresh kills are dropped after paging, which is why a short page need not be the last.
    const rows = search(world, query)
      .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
      .filter(({ detail }) => Date.parse(detail.killmail_time) <= now() - HELD_BACK);
    return c.json(rows.map(toRow), 200, {
      'Cache-Control': 'public, max-age=3600',
      Expires: new Date(now() + HOUR).toUTCString(),
    });
  });

  return app;
}
