import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaThumb } from '@/components/media/MediaThumb';
import { Icon } from '@/components/ui/Icon';
import { SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';

/** The spot's photo at a card's left, if it has one, over the type's glyph for when there is no signal. */
export function SpotPicture({ spot }: { spot: Spot }): ReactElement | null {
  const backgroundColor = usePalette()[`${spot.type}Tint`];
  const [first] = spot.mediaIds;
  if (first === undefined) return null;
  return (
    <View style={[styles.picture, { backgroundColor }]}>
      <Icon name={spot.type} size="xl" tone={spot.type} />
      <MediaThumb id={first} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '24%',
    maxWidth: SIZE.picture,
    minHeight: SIZE.picture,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
