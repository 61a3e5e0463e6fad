/** In the order of the game's dogma attributes 164 to 168. */
export const ATTRIBUTES = [
  'charisma',
  'intelligence',
  'memory',
  'perception',
  'willpower',
] as const;

export type Attribute = (typeof ATTRIBUTES)[number];
export type Attributes = Record<Attribute, number>;
