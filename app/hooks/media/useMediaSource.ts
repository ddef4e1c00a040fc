import { Image } from 'expo-image';
import { useMemo } from 'react';
import { mediaUrl } from '@/api/media';
import { useSession } from '@/stores/session';
import { warnOfStorage } from '@/utils/storage/storage';

/** What both expo-image and expo-video take. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Says who is asking for a file of our server, which shows a hidden item's only to its author and operators. */
export function useMediaSource(uri: string): MediaSource {
  const token = useSession((session) => (uri.startsWith(mediaUrl('')) ? session.token : null));
  return useMemo(
    () => (token === null ? { uri } : { uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
}

// expo-image keeps pictures by address alone, and would show the next user what only this member may see.
useSession.subscribe((now, before) => {
  if (before.token === null || before.token === now.token) return;
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(warnOfStorage);
});
