import { CATEGORY } from '@/features/gameData/ids';
import { glow, hsl, traitsOf } from './canvas';

/** A shape, the part of it in shadow, and the part that shines. */
type Glyph = [body: string, shade: string, shine: string];

const crate: Glyph = [
  'M64 22L102 42V86L64 106L26 86V42Z',
  'M64 62L102 42V86L64 106Z',
  'M64 22L102 42L64 62L26 42Z',
];
const crystal: Glyph = [
  'M44 30H84L106 56L64 106L22 56Z',
  'M84 30L106 56L64 106L78 56Z',
  'M44 30H64L50 56H22Z',
];
const rock: Glyph = [
  'M48 24L84 28L106 58L96 92L60 106L28 88L22 52Z',
  'M106 58L96 92L60 106L70 66Z',
  'M48 24L84 28L62 50L22 52Z',
];
const book: Glyph = [
  'M20 34Q44 26 64 38Q84 26 108 34V94Q84 86 64 98Q44 86 20 94Z',
  'M64 38Q84 26 108 34V94Q84 86 64 98Z',
  'M30 46l24 2v5l-24-2ZM30 60l24 2v5l-24-2Z',
];
const shells: Glyph = [
  'M34 102V52Q34 34 46 22Q58 34 58 52V102ZM70 102V52Q70 34 82 22Q94 34 94 52V102Z',
  'M34 90H58V102H34ZM70 90H94V102H70Z',
  'M34 52Q34 34 46 22Q58 34 58 52ZM70 52Q70 34 82 22Q94 34 94 52Z',
];
const drone: Glyph = [
  'M64 28L78 52L108 40L98 88L78 76L64 102L50 76L30 88L20 40L50 52Z',
  'M64 28L78 52L108 40L98 88L78 76L64 102Z',
  'M64 55a8 8 0 1 0 .1 0Z',
];
const chip: Glyph = [
  'M36 36H46V22H54V36H74V22H82V36H92V92H82V106H74V92H54V106H46V92H36Z',
  'M46 46H82V82H46Z',
  'M56 56H72V72H56Z',
];
const flask: Glyph = [
  'M52 22H76V52L100 94Q102 104 92 104H36Q26 104 28 94L52 52Z',
  'M52 30H76V52L87 72H41L52 52Z',
  'M54 82a6 6 0 1 0 .1 0Z',
];
const turret: Glyph = [
  'M26 102L34 82V66L52 54L98 24L104 33L72 56L84 68V82L94 102Z',
  'M34 82H84L94 102H26Z',
  'M54 62a7 7 0 1 0 .1 0Z',
];
const coil: Glyph = [
  'M48 24H80L104 48V80L80 104H48L24 80V48Z',
  'M64 38a26 26 0 1 0 .1 0Z',
  'M64 52a12 12 0 1 0 .1 0Z',
];
const rack: Glyph = [
  'M22 44L34 32H106V84L94 96H22Z',
  'M94 44L106 32V84L94 96ZM30 54H86V86H30Z',
  'M36 60h9v20h-9ZM53 60h9v20h-9ZM70 60h9v20h-9Z',
];

const GLYPHS: Record<number, Glyph[]> = {
  [CATEGORY.material]: [crystal],
  [CATEGORY.asteroid]: [rock],
  [CATEGORY.skill]: [book],
  [CATEGORY.charge]: [shells],
  [CATEGORY.drone]: [drone],
  [CATEGORY.fighter]: [drone],
  [CATEGORY.implant]: [chip],
  [CATEGORY.planetaryResource]: [flask],
  [CATEGORY.planetaryCommodity]: [flask, crate],
  [CATEGORY.module]: [turret, coil, rack],
  [CATEGORY.subsystem]: [coil, rack],
};

/** The shape goes by the group, and the colour by the type. */
export function icon(typeId: number, groupId: number, categoryId: number): string {
  const [body, shade, shine] = traitsOf(groupId).pick(GLYPHS[categoryId] ?? [crate]);
  const hue = traitsOf(typeId).pick([14, 28, 42, 150, 175, 195, 210, 225, 265]);
  return `${glow(hsl(hue, 30, 22), '#070c15')}
    <path d="${body}" fill="${hsl(hue, 34, 58)}"/>
    <path d="${shade}" fill="${hsl(hue, 34, 34)}"/>
    <path d="${shine}" fill="${hsl(hue, 70, 80)}"/>`;
}

export function blueprint(typeId: number, isCopy: boolean): string {
  const [body, shade] = traitsOf(typeId).pick([turret, coil, rack, drone, shells]);
  const grid = [16, 40, 64, 88, 112].map((line) => `M${line} 0v128M0 ${line}h128`).join('');
  return `${isCopy ? glow('#5b9cc4', '#2b5a7c') : glow('#1f5fb4', '#0c2a5c')}
    <path d="${grid}" stroke="#fff" opacity=".16"/>
    <path d="${body}${shade}" fill="none" stroke="#e6f4ff" stroke-width="3.5" stroke-linejoin="round"/>`;
}
