import { isTooLong, MEDIA_LIMITS, type MediaKind } from '@waterspot/core/media/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

/** Why something that was picked is not attached. Each is worded under `problem` in the media locale. */
export type Problem = 'cameraDenied' | 'tooMany' | 'tooLong' | 'noLength' | 'tooLarge' | 'unreadable' | 'notSaved';

export const kindOf = ({ type }: ImagePickerAsset): MediaKind => (type === 'video' ? 'video' : 'photo');

/** Always re-encodes, which also turns HEIC into JPEG and leaves the photo's location behind. */
async function resizedPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or those from before the photo was turned upright.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    const scale = MEDIA_LIMITS.photoEdge / Math.max(width, height);
    if (scale < 1) {
      const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
      const whole = image;
      image = await context.resize({ width: scaled(width), height: scaled(height) }).renderAsync();
      whole.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    image.release();
    context.release();
  }
}

function videoProblem({ duration, fileSize }: ImagePickerAsset): Problem | null {
  if (!duration) return 'noLength';
  // The picker gives milliseconds on a phone and seconds in a browser.
  const seconds = Platform.OS === 'web' ? duration : duration / 1000;
  // A browser calls the length of some recordings infinite. The server measures those.
  if (Number.isFinite(seconds) && isTooLong(seconds)) return 'tooLong';
  return (fileSize ?? 0) > MEDIA_LIMITS.videoBytes ? 'tooLarge' : null;
}

/** The address of the file as it should be uploaded, or why it cannot be. */
export async function prepare(asset: ImagePickerAsset): Promise<{ uri: string } | { problem: Problem }> {
  if (kindOf(asset) === 'video') {
    const problem = videoProblem(asset);
    return problem ? { problem } : { uri: asset.uri };
  }
  return resizedPhoto(asset.uri).then(
    (uri) => ({ uri }),
    () => ({ problem: 'unreadable' }),
  );
}
