import { range } from 'es-toolkit';
import { glow, hsl, traitsOf, type Traits } from './canvas';

const LIVERIES = [
  { hue: 42, saturation: 42, sky: 22, engine: '#ffd98a' },
  { hue: 212, saturation: 16, sky: 212, engine: '#8fdcff' },
  { hue: 165, saturation: 18, sky: 180, engine: '#9dffe2' },
  { hue: 16, saturation: 30, sky: 250, engine: '#ffab70' },
];

/** Points along the length, each with the half-width there. The bow is at positive x. */
type Outline = [x: number, halfWidth: number][];

/** A plan view tipped into three-quarter view, and lifted. */
const tipped = (height: number) => `matrix(.92 .2 -.56 .44 66 ${68 - height})`;

function stars({ between }: Traits): string {
  return range(46)
    .map(
      () =>
        `<circle cx="${between(0, 255) / 2}" cy="${between(0, 255) / 2}" r="${between(10, 38) / 100}" fill="#fff" opacity=".${between(3, 9)}"/>`
    )
    .join('');
}

export function hull(id: number): string {
  const traits = traitsOf(id);
  const { between, pick } = traits;
  const { hue, saturation, sky, engine } = pick(LIVERIES);
  const paint = (lightness: number) => hsl(hue, saturation, lightness);

  /** Stacked copies of an outline make its sides. The top is lit on one half. */
  function slab(outline: Outline, bottom: number, top: number, offset = 0): string {
    const side = (sign: number) => outline.map(([x, half]) => `${x},${offset + sign * half}`);
    const whole = [...side(1), ...side(-1).reverse()].join(' ');
    const litHalf = [...side(0), ...side(-1).reverse()].join(' ');
    const seams = outline.map(([x, half]) => `M${x} ${offset - half}v${2 * half}`).join('');
    const sides = range(bottom * 3, top * 3).map(
      (step) =>
        `<polygon points="${whole}" transform="${tipped(step / 3)}" fill="${paint(13 + step - bottom * 3)}"/>`
    );
    return `${sides.join('')}<g transform="${tipped(top)}">
      <polygon points="${whole}" fill="${paint(44)}" stroke="${paint(78)}" stroke-width=".35"/>
      <polygon points="${litHalf}" fill="${paint(60)}"/>
      <path d="${seams}" stroke="${paint(22)}" stroke-width=".3"/></g>`;
  }

  const beam = between(8, 14);
  const span = pick([beam + 2, between(20, 28), between(28, 38)]);
  const podRows = pick([[-span, span], [-span, span], [span], []]);
  const wingTip = between(-30, -6);
  const podNose = wingTip + between(14, 38);
  const bridge = between(-24, -4);
  const body: Outline = [
    [-38, beam - 3],
    [-30, beam],
    [-12, beam + between(-2, 3)],
    [between(0, 10), between(5, beam)],
    [between(20, 32), between(5, beam)],
    [between(42, 50), between(1, 5)],
  ];
  const wings: Outline = [
    [-26, 6],
    [wingTip, span],
    [wingTip + 8, span],
    [between(4, 20), 5],
  ];
  const pod: Outline = [
    [wingTip - 8, 2],
    [wingTip - 4, 3.5],
    [podNose - 8, 3],
    [podNose, 0.6],
  ];
  const deck: Outline = [
    [-33, 3],
    [-26, beam - 4],
    [-4, 4],
    [between(10, 28), 1.5],
  ];
  const tower: Outline = [
    [bridge - 5, 2],
    [bridge, 3.5],
    [bridge + 6, 1.5],
  ];
  const exhaust = (x: number, y: number, width: number) =>
    `<ellipse cx="${x - 4}" cy="${y}" rx="${width * 3}" ry="${width}" fill="url(#exhaust)" transform="${tipped(0)}"/>`;
  const podAt = (y: number) =>
    podRows.includes(y) ? exhaust(wingTip - 8, y, 4) + slab(pod, -2, 1, y) : '';

  return `${glow(hsl(sky, 52, 30), '#040810', between(35, 65) / 100)}${stars(traits)}
    <radialGradient id="exhaust">
      <stop stop-color="#fff"/><stop offset=".3" stop-color="${engine}"/>
      <stop offset="1" stop-color="${engine}" stop-opacity="0"/>
    </radialGradient>
    ${exhaust(-38, 0, 8)}
    ${podAt(-span)}${slab(wings, -2, -1)}${slab(body, -1, 4)}
    ${podAt(span)}${slab(deck, 4, 6)}${slab(tower, 6, between(8, 11))}
    <path d="M-30 ${beam}h15" transform="${tipped(2)}" stroke="${engine}" stroke-dasharray="1 1.5"/>`;
}
