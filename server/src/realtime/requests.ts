import type { SocketRequests } from '@waterspot/core/chat/socketEvents';
import type { ErrorReply } from '@waterspot/core/errors';
import type { z } from 'zod';
import { viewerWithToken, type Viewer } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { LiveSocket } from './channels';

export const REQUEST_RATE = { most: 60, windowMs: 10_000 } as const;

export type Answers = {
  [Name in keyof SocketRequests]: (payload: unknown) => Promise<SocketRequests[Name]['reply']>;
};

export function checked<T>(schema: z.ZodType<T>, payload: unknown): T {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0] ?? 'payload')}: ${message}`);
  throw new Refusal(400, 'invalid', problems.join('; '));
}

export function refusalFor(error: unknown, { log }: Context): ErrorReply {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  log.error({ err: error }, 'Socket request failed');
  return { code: 'internal', message: 'Something went wrong on the server' };
}

export async function signedIn(context: Context, token: unknown): Promise<Viewer> {
  const viewer = typeof token === 'string' && (await viewerWithToken(context, token));
  if (!viewer) throw new Refusal(401, 'unauthorized', 'Sign in first');
  return viewer;
}

/** Answers one socket's requests in the order they came. Gives a function that waits for those under way. */
export function answerRequests(socket: LiveSocket, context: Context, answers: Answers): () => Promise<void> {
  let queue = Promise.resolve();
  let window = { start: context.now(), count: 0 };

  async function answer(name: unknown, payload: unknown): Promise<object> {
    if (typeof name !== 'string' || !Object.hasOwn(answers, name)) throw new Refusal(400, 'invalid', 'No such event');
    // The session may have ended while this socket was connecting, too early to be told.
    await signedIn(context, socket.data.token);
    return answers[name as keyof Answers](payload);
  }

  socket.onAny((name: unknown, ...args: unknown[]) => {
    const ack = typeof args.at(-1) === 'function' ? (args.pop() as (reply: object) => void) : undefined;
    const refuse = (error: unknown): void => {
      const refusal = refusalFor(error, context);
      if (ack) ack(refusal);
      else socket.emit('refused', refusal);
      if (refusal.code === 'unauthorized') socket.disconnect(true);
    };

    if (context.now() - window.start >= REQUEST_RATE.windowMs) window = { start: context.now(), count: 0 };
    if (++window.count > REQUEST_RATE.most) return refuse(new Refusal(429, 'too_many_requests', 'Too many events'));
    queue = queue.then(() => (socket.connected ? answer(name, args[0]).then(ack).catch(refuse) : undefined));
  });

  return () => queue;
}
