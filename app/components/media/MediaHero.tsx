import { mediaKind } from '@waterspot/core/media/rules';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { mediaUrl } from '@/api/media';
import { Measured } from '@/components/ui/Measured';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/tokens';
import { MediaFace } from './MediaFace';
import { MediaThumb } from './MediaThumb';
import { MediaTile } from './MediaTile';

/** The 4:3 pictures at the top of a page, one a swipe. */
export function MediaHero({ ids }: { ids: readonly string[] }): ReactElement | null {
  const [page, setPage] = useState(0);
  if (ids.length === 0) return null;
  return (
    <Measured style={styles.hero}>
      {(size) => (
        <>
          <ScrollView
            horizontal
            pagingEnabled
            scrollEnabled={ids.length > 1}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / size.width))}
          >
            {ids.map((id, index) => (
              <MediaTile key={id} ids={ids} index={index} style={size}>
                {/* The thumbnail is often cached already, and on a weak signal it comes long before the photo. */}
                {mediaKind(id) === 'photo' && <MediaThumb id={id} />}
                {Math.abs(index - page) <= 1 && <MediaFace kind={mediaKind(id)} uri={mediaUrl(id)} />}
              </MediaTile>
            ))}
          </ScrollView>
          {ids.length > 1 && (
            <View aria-hidden style={styles.counter}>
              <Tag text={`${page + 1} / ${ids.length}`} />
            </View>
          )}
        </>
      )}
    </Measured>
  );
}

const styles = StyleSheet.create({
  hero: { width: '100%', aspectRatio: 4 / 3 },
  counter: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, pointerEvents: 'none' },
});
