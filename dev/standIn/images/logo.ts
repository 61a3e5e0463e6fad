import { hsl, traitsOf } from './canvas';

const FIELDS = [
  'M64 8L112 24V66Q112 102 64 122Q16 102 16 66V24Z',
  'M64 6L114 35V93L64 122L14 93V35Z',
  'M64 8a56 56 0 1 0 .1 0Z',
  'M64 4L124 64L64 124L4 64Z',
];

const EMBLEMS = [
  'M64 28L72 56L100 64L72 72L64 100L56 72L28 64L56 56Z',
  'M64 32L92 60V74L64 48L36 74V60ZM64 60L84 80V92L64 74L44 92V80Z',
  'M72 28L42 70H60L54 100L86 56H68Z',
  'M64 32L94 84H34ZM64 56L53 74H75Z',
  'M64 36a28 28 0 1 0 .1 0ZM70 42a18 18 0 1 0 .1 0Z',
  'M64 32L72 58L98 46L88 70L72 76L64 98L56 76L40 70L30 46L56 58Z',
];

export function logo(id: number): string {
  const { between, pick } = traitsOf(id);
  const hue = between(0, 359);
  return `<path d="${pick(FIELDS)}" fill="${hsl(hue, 45, 17)}" stroke="${hsl(hue, 50, 52)}" stroke-width="5" stroke-linejoin="round"/>
    <path d="${pick(EMBLEMS)}" fill="${hsl(hue + 25, 80, 76)}" fill-rule="evenodd"/>`;
}
