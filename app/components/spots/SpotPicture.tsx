import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaThumb } from '@/components/media/MediaThumb';
import { Icon } from '@/components/ui/Icon';
import { SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';

/** The picture at a card's left: the spot's photo, over the type's glyph for when there is none or no signal. */
export function SpotPicture({ spot }: { spot: Spot }): ReactElement {
  const backgroundColor = usePalette()[`${spot.type}Tint`];
  return (
    <View style={[styles.picture, { backgroundColor }]}>
      <Icon name={spot.type} size="xl" tone={spot.type} />
      {spot.mediaIds[0] !== undefined && <MediaThumb id={spot.mediaIds[0]} />}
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
