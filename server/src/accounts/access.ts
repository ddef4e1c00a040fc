import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { viewerWithToken, type Viewer } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, the route is the same for everyone and the bearer token is not looked up. */
    access?: 'anyone' | 'member' | 'operator';
  }
  interface FastifyRequest {
    /** Null for a guest, and on a route with no `access`. */
    viewer: Viewer | null;
  }
}

/** Route configs. `ANYONE` lets guests in, but tells the route who a member is. */
export const ANYONE = { access: 'anyone' } as const;
export const MEMBERS = { access: 'member' } as const;
export const OPERATORS = { access: 'operator' } as const;

const signInNeeded = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in first', { 'www-authenticate': 'Bearer' });

export function bearerOf(authorization: string | undefined): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
}

export function memberOf({ viewer }: FastifyRequest): Viewer {
  if (viewer === null) throw signInNeeded();
  return viewer;
}

/** Checks access before the body is read. */
export function guardAccess(api: Api, { db }: Context): void {
  api.decorateRequest('viewer', null);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === undefined) return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      const token = bearerOf(request.headers.authorization);
      if (token === undefined && access === 'anyone') return;
      request.viewer = (token && (await viewerWithToken(db, token))) || null;
      if (memberOf(request).role !== 'operator' && access === 'operator') {
        throw new Refusal(403, 'forbidden', 'This is for operators');
      }
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
