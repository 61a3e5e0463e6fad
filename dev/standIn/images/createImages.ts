import { Hono, type Context } from 'hono';
import { CATEGORY } from '@/features/gameData/ids';
import type { ServiceEnv } from '../exchange';
import { categoryOfType, findType } from '../universe/staticData';
import type { ItemType, World } from '../world/types';
import { svg } from './canvas';
import { hull } from './hull';
import { blueprint, icon } from './icon';
import { logo } from './logo';
import { portrait } from './portrait';

const SIZES = [32, 64, 128, 256, 512, 1024];
const HULLS: number[] = [CATEGORY.ship, CATEGORY.npc];
const ALSO_RENDERED: number[] = [
  CATEGORY.drone,
  CATEGORY.fighter,
  CATEGORY.deployable,
  CATEGORY.orbital,
  CATEGORY.structure,
];

/** Blueprints have no icon and modules no render, as on the real server. */
function variationsOf(type: ItemType, categoryId: number): Record<string, () => string> {
  const id = type.type_id;
  const item = () => icon(id, type.group_id, categoryId);
  if (categoryId === CATEGORY.blueprint)
    return { bp: () => blueprint(id, false), bpc: () => blueprint(id, true) };
  if (categoryId === CATEGORY.relic) return { relic: item };
  if (HULLS.includes(categoryId)) return { icon: () => hull(id), render: () => hull(id) };
  return ALSO_RENDERED.includes(categoryId) ? { icon: item, render: item } : { icon: item };
}

function picture(c: Context, drawing: string): Response {
  const size = Number(c.req.query('size') ?? 1024);
  if (!SIZES.includes(size)) return c.text('bad size', 400);
  return c.body(svg(size, drawing), 200, {
    'Content-Type': 'image/svg+xml',
    'Cache-Control': 'public, max-age=3600',
  });
}

export function createImages(world: World) {
  const app = new Hono<ServiceEnv>().basePath('/images');

  app.get('/characters/:id{\\d+}/portrait', (c) => picture(c, portrait(Number(c.req.param('id')))));
  app.get('/corporations/:id{\\d+}/logo', (c) => picture(c, logo(Number(c.req.param('id')))));
  app.get('/alliances/:id{\\d+}/logo', (c) => picture(c, logo(Number(c.req.param('id')))));

  app.get('/types/:id{\\d+}/:variation', (c) => {
    const type = findType(world, Number(c.req.param('id')));
    if (!type) return c.notFound();
    const variations = new Map(Object.entries(variationsOf(type, categoryOfType(world, type))));
    const draw = variations.get(c.req.param('variation'));
    return draw ? picture(c, draw()) : c.text('bad category or variation', 400);
  });

  return app;
}
