import type { Size } from '@waterspot/core/map/camera';
import { mediaKind } from '@waterspot/core/media/rules';
import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { mediaUrl } from '@/api/media';
import { useMediaSource, type MediaSource } from '@/hooks/media/useMediaSource';
import { usePalette } from '@/hooks/ui/usePalette';

interface VideoProps {
  playing: boolean;
  source: MediaSource;
  onLoad: () => void;
  onError: () => void;
}

function Video({ source, playing, onLoad, onError }: VideoProps): ReactElement {
  const player = useVideoPlayer(source, (made) => void (made.loop = true));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay') onLoad();
  });
  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        // Android's default surface cannot be scaled by a pinch.
        surfaceType="textureView"
        style={styles.fill}
      />
      <Playback player={player} playing={playing} />
    </>
  );
}

/** After the view in the tree, because in a browser the player can only act on a view that is already mounted. */
function Playback({ player, playing }: { player: ReturnType<typeof useVideoPlayer>; playing: boolean }): null {
  useEffect(() => {
    if (playing) player.play();
    else player.pause();
  }, [player, playing]);
  return null;
}

interface Props {
  id: string;
  stage: Size;
  playing: boolean;
  onError: () => void;
}

/** One photo or video, as large as fits the stage. */
export function ViewerPage({ id, stage, playing, onError }: Props): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { onFill } = usePalette();
  const [loaded, setLoaded] = useState<{ picture?: Size } | 'failed' | null>(null);
  const picture = loaded === 'failed' ? undefined : loaded?.picture;
  const fail = (): void => {
    setLoaded('failed');
    onError();
  };
  const source = useMediaSource(mediaUrl(id));
  // The zoom pans as far as this view reaches, so it hugs the picture.
  const size = picture ? fitContainer(picture.width / picture.height, stage) : stage;
  return (
    <View style={size}>
      {mediaKind(id) === 'video' ? (
        <Video
          source={source}
          playing={playing && loaded !== null && loaded !== 'failed'}
          onLoad={() => setLoaded({})}
          onError={fail}
        />
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={t('photo')}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={(event) => setLoaded({ picture: event.source })}
          onError={fail}
          style={styles.fill}
        />
      )}
      {loaded === null && (
        <ActivityIndicator aria-label={t('common:loading')} color={onFill} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
