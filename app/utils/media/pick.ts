import { fitsRule, MEDIA_KINDS, MEDIA_LIMITS, type MediaKind, type MediaRule } from '@waterspot/core/media/rules';
import * as Picker from 'expo-image-picker';

/** The library, or the camera for one kind of file: Android's camera opens for only one at a time. */
export type Source = 'library' | MediaKind;

const PICKER_TYPE = { photo: 'images', video: 'videos' } as const;

export function kindsWithRoom(rule: MediaRule, held: readonly MediaKind[]): MediaKind[] {
  return MEDIA_KINDS.filter((kind) => fitsRule(rule, [...held, kind]));
}

/** Empty when the user cancels. A browser ignores the limits given here, so the caller checks what comes back. */
export async function pickFrom(
  source: Source,
  rule: MediaRule,
  held: readonly MediaKind[],
): Promise<Picker.ImagePickerAsset[] | 'denied'> {
  if (source !== 'library') {
    if (!(await Picker.requestCameraPermissionsAsync()).granted) return 'denied';
    const options = { mediaTypes: [PICKER_TYPE[source]], videoMaxDuration: MEDIA_LIMITS.videoSeconds };
    return (await Picker.launchCameraAsync(options)).assets ?? [];
  }
  // The system's picker needs no permission. With one, iOS would hand over a video without converting it.
  const room = (rule.mixed ? rule.photo + rule.video : Math.max(rule.photo, rule.video)) - held.length;
  const { assets } = await Picker.launchImageLibraryAsync({
    mediaTypes: kindsWithRoom(rule, held).map((kind) => PICKER_TYPE[kind]),
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    orderedSelection: true,
    // An iPhone's own HEVC does not play on every other device.
    preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ?? [];
}
