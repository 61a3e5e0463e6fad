import { glow, hsl, traitsOf, type Traits } from './canvas';

const BACKDROP_HUES = [8, 22, 36, 160, 178, 192, 204, 216, 232, 262, 340];
const SKINS = ['#efcbb0', '#e2b48f', '#d09d76', '#b9825c', '#996242', '#7a4c34'];
const HAIR_COLOURS = ['#16141a', '#241a17', '#40291c', '#7c3a1e', '#b8945a', '#c9ccd4'];

const HAIRSTYLES = [
  { behind: '', front: 'M40 56Q35 20 64 20T88 56L84 42Q64 33 44 42Z' },
  { behind: '', front: 'M40 58Q31 26 50 19Q74 9 87 26Q94 38 88 58L83 39Q62 45 50 35Q43 42 40 58Z' },
  {
    behind: 'M35 84Q28 18 64 18T93 84Q64 94 35 84Z',
    front: 'M39 66Q34 19 64 19T89 66Q86 44 74 33Q60 47 44 47Z',
  },
  {
    behind: 'M30 112Q36 80 34 52Q35 17 64 17T94 52Q92 80 98 112Z',
    front: 'M39 68Q33 18 64 18T89 68Q85 40 64 30Q43 40 39 68Z',
  },
  { behind: 'M52 20a12 11 0 1 1 24 0Z', front: 'M40 56Q35 20 64 20T88 56Q82 34 64 33T40 56Z' },
  { behind: '', front: 'M49 37L47 22L56 23L59 13L66 19L74 13L75 22L82 23L79 37Q64 32 49 37Z' },
];

const COLLARS = [
  'M48 87L64 98L80 87L85 101L64 116L43 101Z',
  'M50 89Q64 97 78 89L81 103Q64 112 47 103Z',
  'M49 88L64 114L79 88L91 102L64 128L37 102Z',
];

function face({ between, pick }: Traits, skin: string, hair: string): string {
  const jaw = between(13, 18);
  const brow = between(48, 51);
  const iris = pick(['#2d1d14', '#35607c', '#41603f', '#54371f']);
  const eye = `<path d="M48 57Q54 52.5 59.5 57.5Q54 60 48 57Z" fill="#f1ece6"/>
    <circle cx="54.2" cy="56.7" r="2.1" fill="${iris}"/>
    <path d="M47.5 57Q54 52.2 59.8 57.3" fill="none" stroke="#1d1412" stroke-width="1.2"/>
    <path d="M46.5 51.5L52 ${brow}L60 51.5" fill="none" stroke="${hair}" stroke-width="2"/>
    <ellipse cx="40" cy="60" rx="2.6" ry="6" fill="${skin}"/>`;
  return `<path d="M41 52Q41 25 64 25T87 52Q87 70 ${64 + jaw} 80Q70 89 64 89T${64 - jaw} 80Q41 70 41 52Z" fill="${skin}"/>
    ${eye}<g transform="matrix(-1 0 0 1 128 0)">${eye}</g>
    <path d="M70 26Q87 30 87 52Q87 70 ${64 + jaw} 80Q70 89 64 89Q80 72 77 62L67 60L69 69L64 71L60 69.5L65 68L65 52Q74 42 70 26Z" fill="#2a1020" opacity=".22"/>
    <path d="M56.5 76.5Q61 74 64 75Q67 74 71.5 76.5Q64 ${between(79, 83)} 56.5 76.5Z" fill="#7c2f32" opacity=".6"/>`;
}

export function portrait(id: number): string {
  const traits = traitsOf(id);
  const { between, pick } = traits;
  const hue = pick(BACKDROP_HUES);
  const light = hsl(hue, 90, 72);
  const skin = pick(SKINS);
  const hair = pick(HAIR_COLOURS);
  const { behind, front } = pick(HAIRSTYLES);
  const beard = `<path d="M42 64Q44 92 64 92T86 64Q80 76 73 73Q64 70 55 73Q48 76 42 64ZM56 76Q64 84 72 76Q64 73 56 76Z" fill-rule="evenodd" fill="${hair}" opacity=".8"/>`;
  const marking = pick([
    '',
    '',
    `<path d="M43 62h4l3 4v4" fill="none" stroke="${light}" stroke-width="1.2"/>`,
    `<path d="M41 52H87L85 61L69 62L64 59L59 62L43 61Z" fill="${hsl(hue, 80, 45)}" fill-opacity=".6" stroke="${light}" stroke-width=".7"/>`,
    `<path d="M39 54v12q2 11 14 13" fill="none" stroke="#1b212b" stroke-width="2.5"/><circle cx="53" cy="79" r="1.8" fill="${light}"/>`,
  ]);

  return `${glow(hsl(hue, 40, 50), hsl(hue + 10, 45, 12), 0.3, 0.3)}
    <g transform="rotate(${between(-3, 3)} 64 110)">
      <path d="${behind}" fill="${hair}"/>
      <path d="M4 134Q6 106 30 101L52 93H76L98 101Q122 106 124 134Z" fill="${hsl(hue + 20, 22, 13)}"/>
      <path d="M53 76H75L77 98L64 116L51 98Z" fill="${skin}"/>
      <path d="M53 76H75L77 98L70 104Q56 96 53 86Z" fill="#2a1020" opacity=".35"/>
      <path d="${pick(COLLARS)}" fill="${hsl(hue + 20, 20, 25)}"/>
      <path d="M18 112l18-6M110 112l-18-6" stroke="${light}" stroke-width="2" opacity=".8"/>
      ${face(traits, skin, hair)}
      ${!behind && between(0, 1) ? beard : ''}
      <path d="${front}" fill="${hair}"/>
      ${marking}
    </g>`;
}
