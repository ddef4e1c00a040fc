import { afterEach, describe, expect, it, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { http, onUnauthorized, setBearer } from '@/api/http';
import { API_URL } from '@/constants/server';
import { isOnline, noteReachable, watchConnection } from '@/api/reachability';

import { serveApi } from './support/api';

const PAGE = { 'content-type': 'text/html; charset=utf-8' };
const refused = (status: number) => ({ status, body: { code: 'refused', message: 'No' } });

afterEach(() => {
  jest.useRealTimers();
  setBearer(null);
  noteReachable(true);
});

describe('a failed request', () => {
  it.each([
    ['no network', 'offline' as const, { code: 'offline', status: null }, false],
    ['no reply in time', 'timeout' as const, { code: 'timeout' }, false],
    ["a portal's page", { headers: PAGE, body: '<html>' }, { code: 'offline' }, false],
    ["a proxy's error", { status: 502, headers: PAGE }, { code: 'server', status: 502 }, true],
    ['a limit', { ...refused(429), headers: { 'retry-after': '90' } }, { code: 'refused', retryAfterS: 90 }, true],
  ])('reports %s', async (_, reply, failure, online) => {
    serveApi(() => reply);
    await expect(http.get('/spots')).rejects.toMatchObject({ name: 'ApiFailure', ...failure });
    expect(isOnline()).toBe(online);
  });

  it('says nothing about the connection when it was cancelled', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(http.get('/spots', { signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
    expect(isOnline()).toBe(true);
  });

  it('ends the session only for a 401 to the current token', async () => {
    const ended = jest.fn();
    const stop = onUnauthorized(ended);
    const attempt = (answer: Parameters<typeof serveApi>[0]) => {
      serveApi(answer);
      return expect(http.get('/me')).rejects.toThrow();
    };
    await attempt(() => refused(401));
    setBearer('old');
    await attempt(() => refused(403));
    await attempt(() => ({ status: 401, headers: PAGE }));
    await attempt(() => (setBearer('new'), refused(401)));
    expect(ended).not.toHaveBeenCalled();
    await attempt(() => refused(401));
    expect(ended).toHaveBeenCalledTimes(1);
    stop();
  });
});

describe('the connection', () => {
  const settings = jest.mocked(NetInfo.configure).mock.calls[0]![0];
  const healthReply = (type: string) => ({ ok: true, headers: { get: () => type } }) as unknown as Response;

  it('is checked against our own server', () => {
    expect(settings).toMatchObject({ reachabilityUrl: `${API_URL}/health`, useNativeReachability: false });
  });

  it('is back as soon as a request succeeds', async () => {
    noteReachable(false);
    serveApi(() => ({ body: {} }));
    await http.get('/config');
    expect(isOnline()).toBe(true);
  });

  it('recovers by itself, on the word of the server alone', async () => {
    jest.useFakeTimers();
    const stop = watchConnection();
    const report = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
    report({ isConnected: false } as NetInfoState);
    report({ isConnected: true, isInternetReachable: true } as NetInfoState);
    jest.advanceTimersByTime(5_000);
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
    await settings.reachabilityTest!(healthReply('text/html'));
    expect(isOnline()).toBe(false);
    await settings.reachabilityTest!(healthReply('application/json'));
    expect(isOnline()).toBe(true);
    stop();
  });
});

it.each([
  ['storage_unavailable', true],
  ['database_unavailable', false],
])('a health check that fails with %s leaves the app online: %s', async (code, online) => {
  const { reachabilityTest } = jest.mocked(NetInfo.configure).mock.calls[0]![0];
  const health = { ok: false, text: async () => JSON.stringify({ code, message: '' }) } as Response;
  expect(await reachabilityTest!(health)).toBe(online);
});
