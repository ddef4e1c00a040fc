import { Platform, type TextProps } from 'react-native';

/** A browser has no font scale. There a text says how far a phone would let it grow, so that tests can grow it alike. */
export function textCap({ allowFontScaling, maxFontSizeMultiplier }: TextProps): object | null {
  if (Platform.OS !== 'web') return null;
  return { dataSet: { textCap: allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? 'none') } };
}
