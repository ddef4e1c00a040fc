import { shareText, type SharedSpot } from '@waterspot/core/links/share';
import { Platform, Share } from 'react-native';
import { API_URL } from '@/constants/server';
import { i18n } from '@/locales';
import { copyText } from './copyText';
import { notify } from '@/utils/notify';

/** Opens the system's share sheet, or copies the text in a browser that has none. */
export async function shareSpot(spot: SharedSpot, publicUrl: string | null | undefined): Promise<void> {
  const message = shareText(spot, publicUrl || API_URL);
  if (Platform.OS === 'web' && !navigator.share) return copyText(message, i18n.t('share.copied', { ns: 'trip' }));
  try {
    await Share.share({ title: spot.name, message });
  } catch (error) {
    // A browser reports a closed share sheet as an error.
    if ((error as Error).name !== 'AbortError') notify(i18n.t('share.failed', { ns: 'trip' }), 'error');
  }
}
