import { DAY, gameDay, SECOND } from '@/features/time';
import { JITA, JITA_4_4 } from './builders';
import { esiTime } from './esiTime';
import type { Site } from './generate/planets';
import type { CorporationJob, Job, MiningEntry, Pilot, Pin } from './types';

export const VELDSPAR = 1230;
export const SCORDITE = 1228;

const RIFTER = 587;
const RIFTER_BLUEPRINT = 691;
const BASE_METALS = 2267;
const REACTIVE_METALS_SCHEMATIC = 126;
const EXTRACTOR_CONTROL_UNIT = 2848;
const BASIC_INDUSTRY_FACILITY = 2473;

let lastJobId = 500_000_000;
let lastPinId = 1_040_000_000_000;

/** Two days of building Rifters in Jita. It suits a pilot's list and a corporation's. */
export function aJob(
  installer: Pilot,
  endsAt: number,
  overrides: Partial<Job> = {}
): Job & CorporationJob {
  return {
    job_id: ++lastJobId,
    activity_id: 1,
    status: 'active',
    installer_id: installer.id,
    facility_id: JITA_4_4,
    station_id: JITA_4_4,
    location_id: JITA_4_4,
    blueprint_id: 1_030_000_000_001,
    blueprint_type_id: RIFTER_BLUEPRINT,
    blueprint_location_id: JITA_4_4,
    output_location_id: JITA_4_4,
    product_type_id: RIFTER,
    runs: 10,
    duration: (2 * DAY) / SECOND,
    start_date: esiTime(endsAt - 2 * DAY),
    end_date: esiTime(endsAt),
    ...overrides,
  };
}

/** Veldspar, in Jita. */
export function aMiningEntry(
  at: number,
  quantity: number,
  overrides: Partial<MiningEntry> = {}
): MiningEntry {
  return { date: gameDay(at), solar_system_id: JITA, type_id: VELDSPAR, quantity, ...overrides };
}

const aPin = (typeId: number) => ({
  pin_id: ++lastPinId,
  type_id: typeId,
  latitude: 1,
  longitude: 2,
});

/** Four days of Base Metals. With no end, it was never started. */
export function anExtractor(endsAt: number | null): Pin {
  const pin = aPin(EXTRACTOR_CONTROL_UNIT);
  if (endsAt === null) return { ...pin, extractor_details: { heads: [] } };
  return {
    ...pin,
    install_time: esiTime(endsAt - 4 * DAY),
    expiry_time: esiTime(endsAt),
    extractor_details: { heads: [], product_type_id: BASE_METALS },
  };
}

export function aFactory(setup: Partial<Pin> = { schematic_id: REACTIVE_METALS_SCHEMATIC }): Pin {
  return { ...aPin(BASIC_INDUSTRY_FACILITY), ...setup };
}

/** The planet has a name only in a world whose `planets` has the site's. */
export function colonise(pilot: Pilot, { planet, climate }: Site, pins: Pin[]): Pilot {
  pilot.planets.push({
    planet_id: planet.planet_id,
    planet_type: climate,
    solar_system_id: planet.system_id,
    owner_id: pilot.id,
    upgrade_level: 4,
    num_pins: pins.length + 1,
    last_update: '2027-01-04T12:00:00Z',
  });
  pilot.layouts[planet.planet_id] = { pins, links: [], routes: [] };
  return pilot;
}
