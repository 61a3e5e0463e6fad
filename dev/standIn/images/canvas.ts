import { createHash } from 'node:crypto';

export type Traits = ReturnType<typeof traitsOf>;

/** The same run of choices for the same id, so a picture never changes. */
export function traitsOf(id: number) {
  const bytes = createHash('shake256', { outputLength: 512 }).update(String(id)).digest();
  let used = 0;
  const between = (low: number, high: number) =>
    low + Math.floor((bytes.readUInt8(used++) / 256) * (high - low + 1));
  return {
    between,
    pick: <T>(options: readonly T[]) => options[between(0, options.length - 1)] as T,
  };
}

export function hsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue % 360},${saturation}%,${lightness}%)`;
}

/** A ground lit from one spot, given as fractions of the picture. */
export function glow(inner: string, outer: string, x = 0.5, y = 0.45): string {
  return `<radialGradient id="glow" cx="${x}" cy="${y}" r=".8">
      <stop stop-color="${inner}"/><stop offset="1" stop-color="${outer}"/>
    </radialGradient>
    <rect width="128" height="128" fill="url(#glow)"/>`;
}

/** Every picture is drawn 128 units square. */
export function svg(size: number, drawing: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128" width="${size}" height="${size}">${drawing}</svg>`;
}
