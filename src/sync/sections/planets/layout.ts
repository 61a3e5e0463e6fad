import { countBy } from 'es-toolkit';
import { z } from 'zod';
import { id, maybe, rowsOf, time } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { storeLayout } from '@/db/planets/store';
import { resourceOf } from '../../pull';
import { single } from '../../replyShapes';

export const layoutRoute: Route = {
  path: '/characters/{character_id}/planets/{planet_id}',
  scope: 'esi-planets.manage_planets.v1',
  cacheSeconds: 600,
};

const pin = z.object({
  pin_id: id,
  install_time: maybe(time),
  expiry_time: maybe(time),
  extractor_details: maybe(z.object({ product_type_id: maybe(id) })),
  schematic_id: maybe(id),
  factory_details: maybe(z.object({ schematic_id: id })),
});

const works = z.object({ pins: rowsOf(pin) }).transform((colony) => {
  const { rows: pins, skippedRows } = colony.pins;
  const schematicIds = pins.flatMap(
    (each) => each.schematic_id ?? each.factory_details?.schematic_id ?? []
  );
  return {
    skippedRows,
    extractors: pins
      .filter((each) => each.extractor_details)
      .map((each) => ({
        pinId: each.pin_id,
        typeId: each.extractor_details?.product_type_id ?? null,
        startsAt: each.install_time,
        endsAt: each.expiry_time,
      })),
    factories: Object.entries(countBy(schematicIds, String)).map(([schematicId, count]) => ({
      schematicId: Number(schematicId),
      count,
    })),
  };
});

export const layout = resourceOf({
  routes: { character: layoutRoute },
  // A colony that was just abandoned is still in the list for some minutes.
  reply: {
    ...single(works, ({ skippedRows }) => skippedRows),
    whenNotFound: { extractors: [], factories: [], skippedRows: 0 },
  },
  store: (tx, found, { owner }, params) =>
    storeLayout(tx, { characterId: owner.id, planetId: Number(params.planet_id) }, found),
});
