import type { TextStyle } from 'react-native';

export const palette = {
  skyTop: '#0D2140',
  sky: '#060E1C',
  card: '#10223C',
  cardPressed: '#172F51',
  overlay: '#0B1A31',
  well: '#050B16',
  line: '#223B5E',
  lineStrong: '#4A6892',
  selection: '#133558',
  scrim: 'rgba(2, 6, 14, 0.72)',
  /** Words and icons on a gold, cyan or orange fill. */
  ink: '#1A1204',
} as const;

/** What a colour means. Gold is ISK and the main action; cyan is selection, progress and skills. */
export const tones = {
  plain: '#F2F7FD',
  soft: '#B4C5DB',
  muted: '#8AA0BD',
  isk: '#F0BE55',
  accent: '#56D5F5',
  good: '#6FDDA0',
  attention: '#FF9F5A',
  bad: '#FF8389',
} as const;

export type Tone = keyof typeof tones;

/** A tone as a faint fill behind words of that tone. */
export const wash = (tone: Tone) => `${tones[tone]}1F`;

/** A tone as a border. */
export const rim = (tone: Tone) => `${tones[tone]}73`;

export const gradients = {
  sky: [palette.skyTop, palette.sky],
  gold: ['#F8D37E', '#DFA232'],
  raised: ['#264B7E', '#183358'],
  danger: ['#8F2F3C', '#661E2B'],
} as const;

/** Stand behind initials until a portrait loads. */
export const portraitGrounds = [
  '#2C5E57',
  '#632C59',
  '#662F39',
  '#462C69',
  '#455D26',
  '#284777',
  '#684427',
] as const;

export const shadows = {
  raised:
    'inset 0px 1px 0px rgba(255, 255, 255, 0.22), inset 0px -2px 0px rgba(0, 0, 0, 0.24), 0px 2px 6px rgba(0, 0, 0, 0.35)',
  sunken: 'inset 0px 2px 4px rgba(0, 0, 0, 0.55)',
  floating: '0px 12px 32px rgba(0, 0, 0, 0.6)',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 14 } as const;

export const radius = { xs: 3, sm: 8, md: 12, lg: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** Text follows the system's size up to 200%. */
export const MAX_FONT_SCALE = 2;
/** Titles start large, and would leave little room for what is under them. */
export const MAX_TITLE_SCALE = 1.4;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Window sizes in points. `tablet` is measured on the shorter side. */
export const breakpoints = { tablet: 600, wide: 800, split: 1000, short: 500 } as const;

export const widths = { drawer: 220, listPane: 380, dialog: 420, sheet: 560 } as const;

export const fontFamilies = {
  display: 'Oxanium_600SemiBold',
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
} as const;

const { display, regular, medium, semibold } = fontFamilies;

export const typeScale = {
  hero: { fontFamily: display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: display, fontSize: 23, lineHeight: 28 },
  figure: { fontFamily: display, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: display, fontSize: 17, lineHeight: 22 },
  name: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  capitals: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
