import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { bearerOf } from '../accounts/access';
import { viewerWithToken } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from './api';

const URL_MAX_LENGTH = 2048;

/** Requests a minute on one server. An address gets more, since thousands of phones can share a carrier's. */
export const RATES = {
  member: { read: 1200, write: 120 },
  address: { read: 12_000, write: 600 },
} as const;

/** `cache` is how many members or addresses each counter remembers. */
const WINDOW = { timeWindow: 60_000, cache: 50_000 };

/** Refuses an overlong address or too high a rate before the body is read. */
export async function limitRequests(api: Api, context: Context): Promise<void> {
  await api.register(rateLimit, { global: false });
  const counter = (perMinute: number, keyGenerator?: (request: FastifyRequest) => string) =>
    api.createRateLimit({
      max: Math.ceil(perMinute * context.settings.RATE_LIMIT_FACTOR),
      ...WINDOW,
      ...(keyGenerator && { keyGenerator }),
    });
  const memberKey = (request: FastifyRequest): string => request.viewer!.id;
  const byMember = { read: counter(RATES.member.read, memberKey), write: counter(RATES.member.write, memberKey) };
  const byAddress = { read: counter(RATES.address.read), write: counter(RATES.address.write) };

  async function limit(request: FastifyRequest): Promise<void> {
    if (request.url.length > URL_MAX_LENGTH) {
      throw new Refusal(414, 'uri_too_long', `An address may have at most ${URL_MAX_LENGTH} characters`);
    }
    const kind = request.method === 'GET' || request.method === 'HEAD' ? 'read' : 'write';
    let count = await (request.viewer ? byMember : byAddress)[kind](request);
    if (count.isAllowed || !count.isExceeded) return;

    // Public routes skip the session lookup. It is made only now, so that a busy address shuts no member out.
    const token = request.viewer ? undefined : bearerOf(request.headers.authorization);
    request.viewer = token ? ((await viewerWithToken(context, token)) ?? null) : null;
    if (request.viewer) count = await byMember[kind](request);
    if (count.isAllowed || !count.isExceeded) return;
    throw new Refusal(429, 'too_many_requests', 'Too many requests', { 'retry-after': String(count.ttlInSeconds) });
  }

  // This stage follows the access check, so the member is known.
  api.addHook('preParsing', limit);
}
