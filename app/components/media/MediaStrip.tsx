import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { MediaThumb } from './MediaThumb';
import { MediaTile } from './MediaTile';

/** An item's files as thumbnails that open the viewer. */
export function MediaStrip({ ids }: { ids: readonly string[] }): ReactElement | null {
  if (ids.length === 0) return null;
  return (
    <View style={styles.strip}>
      {ids.map((id, index) => (
        <MediaTile key={id} ids={ids} index={index} style={styles.tile}>
          <MediaThumb id={id} />
        </MediaTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { width: SIZE.picture, height: SIZE.picture, borderRadius: CORNER.md },
});
