import { afterEach, beforeEach } from 'vitest';
import { realtimeOf } from '../../src/realtime/realtime';
import type { TestMember } from './members';
import { startTestServer, type TestServer } from './server';
import type { TestSocket } from './sockets';

/** Gives each test a server of its own, since rooms are shared by everybody on one. */
export function withFreshServer(take: (server: TestServer) => void) {
  let server: TestServer;
  beforeEach(async () => take((server = await startTestServer())));
  afterEach(() => server.close());
}

/** Waits until everything that the server has sent, or is about to send, has reached these sockets. */
export async function delivered({ api, context }: Pick<TestServer, 'api' | 'context'>, ...clients: TestSocket[]) {
  const { io, settled } = await realtimeOf(api, context);
  await settled();
  // A marker sent the same way, and twice over, since the relay publishes on several connections.
  for (let round = 0; round < 2; round++) {
    const heard = clients.map(({ socket }) => new Promise((resolve) => socket.once('refused', resolve)));
    io.emit('refused', { code: 'marker', message: '' });
    await Promise.all(heard);
  }
}

export const textsOf = (messages: { text: string }[]) => messages.map(({ text }) => text);

export const historyOf = async (member: TestMember, query = '', roomId = 'nationwide') =>
  (await member.get(`/rooms/${roomId}/messages?${query}`)).body;
