import type { ErrorReply } from '@waterspot/core/errors';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { API_URL } from '@/constants/server';
import { isWebPage, noteReachable } from './reachability';

/**
 * `code` is the server's own, or `offline`, `timeout`, `server`, `cancelled` or `signed_out`. `status` is null without a
 * reply.
 */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';

  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly retryAfterS: number | null = null,
    message: string = code,
  ) {
    super(message);
  }
}

export const http = axios.create({
  baseURL: API_URL,
  timeout: 15_000,
  // Keeps the session token from following an address that came from elsewhere.
  allowAbsoluteUrls: false,
  transitional: { clarifyTimeoutError: true },
});

let authorization: string | null = null;
const unauthorizedListeners = new Set<(code: string) => void>();

export function setBearer(token: string | null): void {
  authorization = token === null ? null : `Bearer ${token}`;
}

/** Calls `listener` with the code when the server refuses the current token with a 401. Returns a function that stops it. */
export function onUnauthorized(listener: (code: string) => void): () => void {
  unauthorizedListeners.add(listener);
  return () => void unauthorizedListeners.delete(listener);
}

function isErrorReply(body: unknown): body is ErrorReply {
  return typeof (body as Partial<ErrorReply> | null | undefined)?.code === 'string';
}

function unreachable(code: 'offline' | 'timeout'): ApiFailure {
  noteReachable(false);
  return new ApiFailure(code);
}

function refusal({ data, status, headers, config }: AxiosResponse<unknown>): ApiFailure {
  const wait = Number.parseInt(String(headers['retry-after']), 10);
  const retryAfterS = Number.isNaN(wait) ? null : wait;
  // A proxy's or a portal's refusal says nothing about our server or the session.
  if (!isErrorReply(data)) return new ApiFailure('server', status, retryAfterS);
  noteReachable(true);
  // A late 401 for an earlier token must not end the session that replaced it.
  if (status === 401 && authorization !== null && config.headers.Authorization === authorization) {
    unauthorizedListeners.forEach((listener) => listener(data.code));
  }
  return new ApiFailure(data.code, status, retryAfterS, data.message);
}

/** The requests that went out with the session's token, and not with one of their own. */
const madeBySession = new WeakSet<InternalAxiosRequestConfig>();

http.interceptors.request.use((config) => {
  if (authorization === null || config.headers.has('Authorization')) return config;
  config.headers.Authorization = authorization;
  madeBySession.add(config);
  return config;
});

/** A member's reply never reaches the next user of the phone: a read is made again as theirs, and a write fails. */
function forPresentUser(response: AxiosResponse): AxiosResponse | Promise<AxiosResponse> {
  const { config } = response;
  if (!madeBySession.has(config) || config.headers.Authorization === authorization) return response;
  if (config.method !== 'get') throw new ApiFailure('signed_out');
  config.headers.delete('Authorization');
  return http.request(config);
}

http.interceptors.response.use(
  (response) => {
    if (isWebPage(response.headers['content-type'])) throw unreachable('offline');
    noteReachable(true);
    return forPresentUser(response);
  },
  (error: unknown) => {
    if (axios.isCancel(error)) throw new ApiFailure('cancelled');
    if (!axios.isAxiosError(error)) throw unreachable('offline');
    if (error.response) throw refusal(error.response);
    throw unreachable(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  },
);
