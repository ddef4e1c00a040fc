import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../src/errors';
import type { Api } from '../../src/http/api';

/** A path's beginning, or a pattern for it. */
type Paths = string | RegExp;

export interface Faults {
  /** Each switch covers the whole API unless given paths. The web app's own files keep loading. */
  delay: (ms: number, paths?: Paths) => void;
  /** Drops the connection before the request is handled. */
  offline: (paths?: Paths) => void;
  /** Handles the request, then drops the connection in place of the reply. */
  loseReplies: (paths?: Paths) => void;
  refuse: (status: 403 | 429 | 500 | 503, paths?: Paths) => void;
  /** Every switch, or only the one that drops this. */
  clear: (drop?: Fault['drop']) => void;
}

interface Fault {
  paths: Paths;
  delayMs?: number;
  drop?: 'request' | 'reply';
  status?: number;
}

const CODES: Record<number, string> = { 403: 'forbidden', 429: 'too_many_requests' };

export function addFaults(api: Api): Faults {
  let faults: Fault[] = [];
  const faultsFor = ({ url, routeOptions }: { url: string; routeOptions: { url?: string } }) =>
    routeOptions.url === undefined || routeOptions.url === '/*'
      ? []
      : faults.filter(({ paths }) => (typeof paths === 'string' ? url.startsWith(paths) : paths.test(url)));

  api.addHook('onRequest', async (request, reply) => {
    for (const { delayMs, drop, status } of faultsFor(request)) {
      if (delayMs) await sleep(delayMs, undefined, { ref: false });
      if (drop === 'request') {
        reply.hijack();
        request.socket.destroy();
        return;
      }
      if (status) {
        const headers: Record<string, string> = status === 429 ? { 'retry-after': '60' } : {};
        throw new Refusal(status, CODES[status] ?? 'internal', 'Refused by the test', headers);
      }
    }
  });
  api.addHook('onSend', async (request) => {
    if (faultsFor(request).some(({ drop }) => drop === 'reply')) request.socket.destroy();
  });

  return {
    delay: (delayMs, paths = '/') => void faults.push({ paths, delayMs }),
    offline: (paths = '/') => void faults.push({ paths, drop: 'request' }),
    loseReplies: (paths = '/') => void faults.push({ paths, drop: 'reply' }),
    refuse: (status, paths = '/') => void faults.push({ paths, status }),
    clear: (only) => void (faults = faults.filter(({ drop }) => only !== undefined && drop !== only)),
  };
}
