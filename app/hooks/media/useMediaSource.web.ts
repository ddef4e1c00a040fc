import { MEDIA_COOKIE } from '@waterspot/core/media/rules';
import { useMemo } from 'react';
import { useSession, type SessionState } from '@/stores/session';

export function useMediaSource(uri: string): { uri: string } {
  return useMemo(() => ({ uri }), [uri]);
}

/** An `img` or a `video` sends no headers, so a cookie says who is asking. It goes only with requests for files. */
function keepCookie({ token }: SessionState): void {
  const secure = location.protocol === 'https:' ? '; Secure' : '';
  const ending = token === null ? '; Max-Age=0' : '';
  document.cookie = `${MEDIA_COOKIE}=${token ?? ''}; Path=/media/; SameSite=Strict${secure}${ending}`;
}

if (useSession.getState().restored) keepCookie(useSession.getState());
useSession.subscribe(keepCookie);
