import { MEDIA_LIMITS } from '@waterspot/core/media/rules';
import { Image } from 'expo-image';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaSource, type MediaSource } from '@/hooks/media/useMediaSource';

/** The player is let go at once, because a phone has too few decoders to give each row of a list its own. */
async function firstFrame(source: MediaSource): Promise<VideoThumbnail | undefined> {
  const player = createVideoPlayer(null);
  const edge = 2 * MEDIA_LIMITS.thumbnailEdge;
  try {
    await player.replaceAsync(source);
    return (await player.generateThumbnailsAsync([0], { maxWidth: edge, maxHeight: edge }))[0];
  } finally {
    player.release();
  }
}

/** A video's first frame over its parent. It stays transparent when there is none to be had. */
export function VideoStill({ uri }: { uri: string }): ReactElement | null {
  const source = useMediaSource(uri);
  const [still, setStill] = useState<{ uri: string; frame?: VideoThumbnail }>();
  useEffect(() => {
    firstFrame(source).then(
      (frame) => setStill({ uri: source.uri, frame }),
      () => setStill({ uri: source.uri }),
    );
  }, [source]);
  return still?.uri === uri && still.frame ? <Image source={still.frame} style={StyleSheet.absoluteFill} /> : null;
}
