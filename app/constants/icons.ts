import type Ionicons from '@expo/vector-icons/Ionicons';

// Ionicons has no glyphs for water, diving or toilets.
export const WATER_GLYPHS = {
  valley: 'image-filter-hdr',
  sea: 'waves',
  pool: 'pool',
  snorkel: 'diving-snorkel',
  freedive: 'diving-flippers',
  scuba: 'diving-scuba-tank',
  swim: 'swim',
  toilet: 'human-male-female',
  depth: 'arrow-collapse-down',
} as const;

export type WaterGlyph = keyof typeof WATER_GLYPHS;
export type IconName = keyof typeof Ionicons.glyphMap | WaterGlyph;
