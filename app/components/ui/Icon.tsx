import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { WATER_GLYPHS, type IconName, type WaterGlyph } from '@/constants/icons';
import { GLYPH, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';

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
