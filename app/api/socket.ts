import { onlineManager } from '@tanstack/react-query';
import type { SocketNews, SocketRequests } from '@waterspot/core/chat/socketEvents';
import type { ErrorReply } from '@waterspot/core/errors';
import { io, type Socket } from 'socket.io-client';
import { API_URL } from '@/constants/server';
import { noteReachable } from './reachability';
import { ApiFailure } from './http';

const ACK_TIMEOUT_MS = 15_000;
const BACKOFF_MS = { first: 1_000, longest: 15_000 };

export type MemberSocket = Socket<SocketNews, Record<string, (payload: object, ack: (reply: object) => void) => void>>;

/** Stays connected, with backoff, until `close`. `onUnauthorized` is called when the server refuses the token. */
export function connectSocket(token: string, onUnauthorized: () => void): { socket: MemberSocket; close: () => void } {
  const socket: MemberSocket = io(API_URL, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token },
    reconnectionDelay: BACKOFF_MS.first,
    reconnectionDelayMax: BACKOFF_MS.longest,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => noteReachable(true));
  // Socket.IO retries by itself only when the network failed, not when the server said no.
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && socket.connect());
  socket.on('connect_error', (error: Error & { data?: ErrorReply }) => {
    if (socket.active) return;
    if (error.data?.code === 'unauthorized') onUnauthorized();
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), BACKOFF_MS.longest * (0.25 + Math.random() * 0.75));
  });
  // When the signal returns there is no reason to sit out the backoff.
  const stopWatching = onlineManager.subscribe((online) => {
    if (online && !socket.connected) socket.disconnect().connect();
  });

  return {
    socket,
    close() {
      stopWatching();
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}

/** Rejects with an `ApiFailure`. Nothing is queued while disconnected, so nothing goes out long after it was typed. */
export async function askSocket<Name extends keyof SocketRequests>(
  socket: MemberSocket | null,
  name: Name,
  payload: SocketRequests[Name]['payload'],
): Promise<SocketRequests[Name]['reply']> {
  if (!socket?.connected) throw new ApiFailure('reconnecting');
  const reply = await new Promise<object>((resolve, reject) => {
    socket.timeout(ACK_TIMEOUT_MS).emit(name as string, payload, (error, answer) => {
      if (error) reject(new ApiFailure(socket.connected ? 'timeout' : 'reconnecting'));
      else resolve(answer);
    });
  });
  if ('code' in reply) throw new ApiFailure((reply as ErrorReply).code, null, null, (reply as ErrorReply).message);
  return reply as SocketRequests[Name]['reply'];
}
