import type { SpotType } from '@waterspot/core/spots/spot';
import type { TextStyle } from 'react-native';

const light = {
  ground: '#FAFAFA',
  surface: '#FFFFFF',
  /** Inputs, bands between sections and idle pills. */
  sunken: '#F2F4F6',
  line: '#E1E4E8',
  /** The edge of an input, which has to be seen at 3:1. */
  outline: '#858F9B',
  ink: '#191F28',
  muted: '#596473',
  /** The accent as text or an icon. */
  accent: '#B84108',
  /** The accent behind `onFill` text. */
  accentFill: '#C4470A',
  accentTint: '#FBF0EB',
  danger: '#C81E1E',
  dangerFill: '#C81E1E',
  dangerTint: '#FDF0F0',
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** Behind full-screen photos and videos. */
  stage: '#000000',
  valley: '#1F7A45',
  valleyTint: '#E8F4EC',
  sea: '#0B6BCB',
  seaTint: '#E9F2FC',
  pool: '#6741D9',
  poolTint: '#F0ECFC',
  /** The activities' glyphs. They never colour text or a pin. */
  snorkel: '#0A9396',
  freedive: '#4263EB',
  scuba: '#C2811A',
  play: '#E0508C',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#121212',
  surface: '#1E1E1E',
  sunken: '#2A2A2A',
  line: '#383838',
  outline: '#787E85',
  ink: '#E8EAED',
  muted: '#A9AFB6',
  accent: '#FF9A62',
  accentTint: '#33231A',
  danger: '#FF8F8F',
  dangerTint: '#351C1C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  valley: '#6FCF97',
  valleyTint: '#1A2E22',
  sea: '#7DB9F7',
  seaTint: '#172839',
  pool: '#B9A5FA',
  poolTint: '#272140',
  snorkel: '#4FD8D0',
  freedive: '#91A7FF',
  scuba: '#F5C451',
  play: '#F78FB8',
};

export const PALETTES = { light, dark } as const;

/** Pins carry a white glyph, so they keep the deep colours in both schemes. */
export const PIN_FILL: Record<SpotType, string> = { valley: light.valley, sea: light.sea, pool: light.pool };

export const TEXT_STYLES = {
  display: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  name: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { sm: 6, md: 8, lg: 12, sheet: 14, round: 999 } as const;
export const GLYPH = { tiny: 12, sm: 16, md: 20, lg: 24, xl: 32, hero: 48 } as const;

export const SIZE = {
  /** The least that anything tappable measures. */
  target: 44,
  field: 48,
  row: 56,
  picture: 90,
  /** From this window width the list is a side panel. */
  wide: 900,
  panel: 400,
  column: 640,
} as const;

export const FLOATING = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)' } as const;

/** Text that floats over the map or sits in a bar grows this far at most, so that the map stays usable. */
export const CHROME_TEXT_SCALE = 1.4;

/** Tabs that fill a 320-wide row grow this far at most, so that no label breaks. */
export const TIGHT_TEXT_SCALE = 1.15;

/** What react-native-web sets all text in, for text that it does not draw. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
