/** Colours that lie on photos or on the brand colour, and so do not follow the theme. */
const fixedColors = {
  brand: '#0B7A66',
  brandDeep: '#06483D',
  highlight: '#FFB938',
  onHighlight: '#2B1B00',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#000000A6',
};

const light = {
  ...fixedColors,
  page: '#F1F2F6',
  card: '#FFFFFF',
  inset: '#EFF1F4',
  line: '#E3E5EA',
  lineStrong: '#C4C8D0',
  primary: '#171717',
  secondary: '#4B4F57',
  muted: '#646973',
  accent: '#0B7A66',
  accentTint: '#E3F4EF',
  onAccent: '#FFFFFF',
  warning: '#8A4B08',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE7E7',
  onDanger: '#FFFFFF',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...fixedColors,
  page: '#0A0A0A',
  card: '#171717',
  inset: '#262626',
  line: '#333333',
  lineStrong: '#4A4A4A',
  primary: '#FAFAFA',
  secondary: '#BDBDBD',
  muted: '#9C9C9C',
  accent: '#45D6B5',
  accentTint: '#10332C',
  onAccent: '#04231D',
  warning: '#FBBF24',
  warningTint: '#3A2606',
  danger: '#FB8585',
  dangerTint: '#421212',
  onDanger: '#2A0606',
};

export const palettes = { light, dark };
