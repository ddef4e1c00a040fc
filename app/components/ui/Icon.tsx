import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { GLYPH, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

// Ionicons has no glyphs for water or diving.
const WATER_GLYPHS = {
  valley: 'image-filter-hdr',
  sea: 'waves',
  pool: 'pool',
  snorkel: 'diving-snorkel',
  freedive: 'diving-flippers',
  scuba: 'diving-scuba-tank',
  swim: 'swim',
  depth: 'arrow-collapse-down',
} as const;

type WaterGlyph = keyof typeof WATER_GLYPHS;
export type IconName = keyof typeof Ionicons.glyphMap | WaterGlyph;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

const isWaterGlyph = (name: IconName): name is WaterGlyph => name in WATER_GLYPHS;

interface Props {
  name: IconName;
  size?: keyof typeof GLYPH;
  tone?: Tone;
}

/** Always decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 'md', tone = 'ink' }: Props): ReactElement {
  const look = { size: GLYPH[size], color: usePalette()[tone], 'aria-hidden': true };
  return isWaterGlyph(name) ? (
    <MaterialCommunityIcons name={WATER_GLYPHS[name]} {...look} />
  ) : (
    <Ionicons name={name} {...look} />
  );
}
