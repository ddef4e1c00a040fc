import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { API_URL } from '@/constants/server';

const RECHECK_MS = 5_000;

/** The API never answers with a page, so one comes from something in between, such as a Wi-Fi sign-in portal. */
export function isWebPage(contentType: unknown): boolean {
  return typeof contentType === 'string' && contentType.includes('text/html');
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

/** Records what a request has just shown. */
export function noteReachable(reachable: boolean): void {
  onlineManager.setOnline(reachable);
}

/** A server whose disk is full is unhealthy, but still answers reads. */
async function isOurServer(health: Response): Promise<boolean> {
  if (health.ok) return !isWebPage(health.headers.get('content-type'));
  return (await health.text()).includes('"storage_unavailable"');
}

// Left alone, NetInfo asks a Google host, and on Android trusts the system's check, which knows nothing of our server.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: 'GET',
  useNativeReachability: false,
  reachabilityTest: async (response) => {
    const reachable = await isOurServer(response);
    noteReachable(reachable);
    return reachable;
  },
});

/** Follows the connection until the returned function is called. */
export function watchConnection(): () => void {
  // Only a reply from the server counts as being online: NetInfo repeats its last verdict until it has a new one.
  const stopListening = NetInfo.addEventListener((state) => {
    if (state.isConnected === false || state.isInternetReachable === false) noteReachable(false);
  });
  // After a failed request NetInfo may still believe all is well, and would not look again for a minute.
  let recheck: ReturnType<typeof setTimeout> | undefined;
  const stopRechecking = onlineManager.subscribe((online) => {
    clearTimeout(recheck);
    if (!online) recheck = setTimeout(() => void NetInfo.refresh(), RECHECK_MS);
  });
  return () => {
    clearTimeout(recheck);
    stopListening();
    stopRechecking();
  };
}
