import { capitalize, round } from 'es-toolkit';
import { esiTime } from '../esiTime';
import type { ColonyLayout, Pin } from '../types';
import { idOf, schematicNamed } from './catalogue';
import { times, type Context } from './context';
import { CLIMATES, type Site } from './planets';

export interface Programme {
  startedAt: number;
  endsAt: number;
  /** The second extractor was built but never started, so it has no expiry. */
  isHalfStarted: boolean;
}

/** Two extractors, each feeding two basic factories, which feed one advanced factory. */
export function generateLayout(context: Context, site: Site, programme: Programme): ColonyLayout {
  const { random, nextId } = context;
  const { extracts, makes } = CLIMATES[site.climate];
  const layout: ColonyLayout = { pins: [], links: [], routes: [] };
  const started = esiTime(programme.startedAt);

  const somewhere = () => ({
    latitude: round(random.between(1.2, 1.3), 5),
    longitude: round(random.between(2.4, 2.5), 5),
  });

  function build(facility: string, details: Partial<Pin> = {}) {
    const typeId = idOf(`${capitalize(site.climate)} ${facility}`);
    const pin = { pin_id: nextId('item'), type_id: typeId, ...somewhere(), ...details };
    layout.pins.push(pin);
    return pin;
  }

  function connect(from: Pin, to: Pin, content: string, quantity: number) {
    const ends = { source_pin_id: from.pin_id, destination_pin_id: to.pin_id };
    layout.links.push({ ...ends, link_level: 0 });
    layout.routes.push({
      ...ends,
      route_id: nextId('route'),
      content_type_id: idOf(content),
      quantity,
    });
  }

  const factory = (grade: string, product: string) =>
    build(`${grade} Industry Facility`, {
      schematic_id: schematicNamed(product).id,
      last_cycle_start: started,
    });

  const extracting = (resource: string): Partial<Pin> => ({
    install_time: started,
    last_cycle_start: started,
    expiry_time: esiTime(programme.endsAt),
    extractor_details: {
      heads: times(random.int(4, 7), (index) => ({ head_id: index, ...somewhere() })),
      cycle_time: 3600,
      head_radius: 0.018,
      product_type_id: idOf(resource),
      qty_per_cycle: random.int(4_000, 9_000),
    },
  });

  build('Command Center');
  const stock = [{ type_id: idOf(makes), amount: random.int(20, 400) * 5 }];
  const finisher = factory('Advanced', makes);
  connect(finisher, build('Launchpad', { contents: stock }), makes, 5);

  for (const [index, [resource, product]] of Object.entries(extracts).entries()) {
    const isStarted = index === 0 || !programme.isHalfStarted;
    const details = isStarted ? extracting(resource) : { extractor_details: { heads: [] } };
    const extractor = build('Extractor Control Unit', details);
    for (const processor of times(2, () => factory('Basic', product))) {
      connect(extractor, processor, resource, 3000);
      connect(processor, finisher, product, 20);
    }
  }
  return layout;
}
