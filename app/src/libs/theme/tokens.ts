import type { TextStyle } from 'react-native';
import { systemWeights } from 'react-native-typography';

const light = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  title: '#2A2A2A',
  text: '#2A2A2A',
  muted: '#666666',
  button: '#1A1A1A',
  onButton: '#FFFFFF',
  /** Orange as a fill. Text and icons in orange use `accent`. */
  accentFill: '#E4760F',
  onAccentFill: '#1A1A1A',
  accent: '#A3540B',
  soft: '#FFE9D4',
  divider: '#EEEEEE',
  edge: '#8D8D93',
  error: '#C62A19',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#2A2A2A',
  card: '#222222',
  title: '#FFFFFF',
  text: '#D5D5D5',
  muted: '#B0B0B0',
  button: '#FFFFFF',
  onButton: '#1A1A1A',
  accentFill: '#FF9500',
  accent: '#FF9500',
  soft: '#453725',
  divider: '#333333',
  edge: '#8E8E93',
  error: '#D47687',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { thumb: 8, card: 12, sheet: 20, pill: 999 } as const;
export const size = { touch: 44, button: 52, header: 56, readable: 640, wide: 1200 } as const;

/** Centres a block and stops it growing past a comfortable line length. */
export const readable = { width: '100%', maxWidth: size.readable, alignSelf: 'center' } as const;
export const raised = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.22)' } as const;

const { regular, semibold, bold } = systemWeights;

export const typography = {
  display: { ...bold, fontSize: 30, lineHeight: 36 },
  title: { ...bold, fontSize: 22, lineHeight: 28 },
  header: { ...semibold, fontSize: 20, lineHeight: 25 },
  body: { ...regular, fontSize: 17, lineHeight: 24 },
  input: { ...regular, fontSize: 16 },
  button: { ...semibold, fontSize: 16, lineHeight: 21 },
  cardTitle: { ...semibold, fontSize: 15, lineHeight: 20 },
  callout: { ...regular, fontSize: 15, lineHeight: 21 },
  secondary: { ...regular, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 12, lineHeight: 16 },
  badge: { ...semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** The colours of drawings: a street by day, and the same street in the evening. */
export const artwork = {
  light: {
    sky: '#FFE9D4',
    sun: '#FFD3A3',
    farHouse: '#F9C590',
    nearHouse: '#F3AC66',
    window: '#FFF6EC',
    ground: '#E4760F',
    ink: '#1A1A1A',
    paper: '#FFFFFF',
    box: '#C98A4B',
    flap: '#E3AC72',
    leaf: '#4F7A52',
    warm: '#E4760F',
  },
  dark: {
    sky: '#453725',
    sun: '#5C472B',
    farHouse: '#382D20',
    nearHouse: '#2E261C',
    window: '#FFB44D',
    ground: '#B85E0A',
    ink: '#1A1A1A',
    paper: '#FFF6EC',
    box: '#C98A4B',
    flap: '#E3AC72',
    leaf: '#6E9E71',
    warm: '#FF9500',
  },
} satisfies Record<Scheme, Record<string, string>>;
