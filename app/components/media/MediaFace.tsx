import type { MediaKind } from '@waterspot/core/media/rules';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { CORNER, SPACE } from '@/constants/tokens';
import { useMediaSource } from '@/hooks/media/useMediaSource';
import { themedStyles } from '@/hooks/ui/usePalette';
import { VideoStill } from './VideoStill';

/** A photo, or a video's first frame with a play mark, cropped to fill its parent. The parent carries the label. */
export function MediaFace({ kind, uri }: { kind: MediaKind; uri: string }): ReactElement {
  const styles = useStyles();
  const source = useMediaSource(uri);
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.face]}>
      {kind === 'video' && (
        <>
          <VideoStill uri={uri} />
          <View style={styles.mark}>
            <Icon name="play" tone="onFill" />
          </View>
        </>
      )}
      {kind === 'photo' && failedUri !== uri && (
        <Image
          source={source}
          recyclingKey={uri}
          accessibilityLabel=""
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  mark: { padding: SPACE.sm, borderRadius: CORNER.round, backgroundColor: palette.scrim },
}));
