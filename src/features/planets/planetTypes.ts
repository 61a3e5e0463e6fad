const PLANET_TYPES = [
  { name: 'barren', typeId: 2016 },
  { name: 'gas', typeId: 13 },
  { name: 'ice', typeId: 12 },
  { name: 'lava', typeId: 2015 },
  { name: 'oceanic', typeId: 2014 },
  { name: 'plasma', typeId: 2063 },
  { name: 'storm', typeId: 2017 },
  { name: 'temperate', typeId: 11 },
] as const;

/** Undefined for a kind of planet that is newer than Muster. */
export const planetTypeNamed = (name: string) => PLANET_TYPES.find((type) => type.name === name);
