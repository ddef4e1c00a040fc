import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A connected socket that lasts until the test ends. It rejects with the server's `{code, message}` when refused. */
export async function openSocket(
  { url }: { url: string },
  { token }: { token?: unknown },
  options: Partial<ManagerOptions & SocketOptions> = {},
) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token },
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  const events: [string, any][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & { data?: unknown }) => reject(error.data ?? error));
  });

  const ask = (name: string, ...args: unknown[]): Promise<any> => socket.emitWithAck(name, ...args);
  return {
    socket,
    ask,
    join: (roomId = 'nationwide') => ask('join', { roomId }),
    say: (text: string, more: object = {}) => ask('message', { roomId: 'nationwide', text, ...more }),
    /** The payloads of one event so far. */
    heard: (name: string) => events.filter(([heard]) => heard === name).map(([, payload]) => payload),
  };
}

export async function openRoom(server: { url: string }, member: { token: string }, roomId?: string) {
  const client = await openSocket(server, member);
  await client.join(roomId);
  return client;
}
