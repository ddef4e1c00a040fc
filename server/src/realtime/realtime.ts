import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';
import { bearerOf } from '../accounts/access';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { memberChannel, sessionChannel, type LiveServer, type LiveSocket } from './channels';
import { startRelay } from './relay';
import { refusalFor, signedIn } from './requests';

export const SOCKET_LIMITS = { frameBytes: 64 * 1024, perMember: 10, handshakeMs: 10_000 } as const;

export interface Realtime {
  io: LiveServer;
  /** For work that no request waits for: its failure is logged, and a shutdown lets it finish. */
  inBackground: (work: Promise<unknown>) => void;
  /** Resolves when the work that is in the background has finished. */
  settled: () => Promise<unknown>;
}

async function admit(socket: LiveSocket, context: Context): Promise<void> {
  const { headers, auth } = socket.handshake;
  // A browser cannot set a header on a websocket.
  const token = bearerOf(headers.authorization) ?? auth.token;
  const viewer = await signedIn(context, token);
  if ((socket.nsp.adapter.rooms.get(memberChannel(viewer.id))?.size ?? 0) >= SOCKET_LIMITS.perMember) {
    throw new Refusal(429, 'too_many_requests', 'Too many open connections');
  }
  socket.data = { viewer, token };
  await socket.join([memberChannel(viewer.id), sessionChannel(viewer.sessionId)]);
}

async function startRealtime(api: Api, context: Context): Promise<Realtime> {
  const { events, settings, log } = context;
  let closing = false;
  const io: LiveServer = new Server(api.server, {
    // Long polling would need every request of a client to reach the same server.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.frameBytes,
    connectTimeout: SOCKET_LIMITS.handshakeMs,
    allowRequest: (_request, decide) => decide(null, !closing),
  });
  const stopRelay = settings.DATABASE_URL ? await startRelay(io, context, settings.DATABASE_URL) : undefined;

  io.use((socket, next) => {
    admit(socket, context).then(
      () => next(),
      (error: unknown) => {
        const data = refusalFor(error, context);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });
  events.on('sessionEnded', ({ sessionId }) => io.in(sessionChannel(sessionId)).disconnectSockets(true));
  events.on('memberLeft', ({ userId }) => io.in(memberChannel(userId)).disconnectSockets(true));

  const working = new Set<Promise<unknown>>();
  const inBackground = (work: Promise<unknown>): void => {
    const watched = work
      .catch((err: unknown) => log.error({ err }, 'Background work failed'))
      .finally(() => working.delete(watched));
    working.add(watched);
  };
  const settled = async (): Promise<void> => {
    while (working.size > 0) await Promise.all(working);
  };

  // The HTTP server waits for upgraded connections, and a phone without a signal never answers a polite close.
  const upgraded = new Set<Duplex>();
  api.server.on('upgrade', (_request, connection: Duplex) => {
    upgraded.add(connection);
    connection.once('close', () => upgraded.delete(connection));
  });
  api.addHook('preClose', async () => {
    closing = true;
    io.engine.close();
    for (const connection of upgraded) connection.destroy();
  });
  api.addHook('onClose', async () => {
    await settled();
    await stopRelay?.();
  });

  return { io, inBackground, settled };
}

const started = new WeakMap<Context, Promise<Realtime>>();

/** The server's one Socket.IO server, started by the first subject that asks for it. */
export function realtimeOf(api: Api, context: Context): Promise<Realtime> {
  if (!started.has(context)) started.set(context, startRealtime(api, context));
  return started.get(context)!;
}
