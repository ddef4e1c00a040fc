import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Api } from '../http/api';
import { viewerWithToken, wasOfDeletedAccount, type Viewer } from './sessions';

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

const CHALLENGE = { 'www-authenticate': 'Bearer' };

export const signInNeeded = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in first', CHALLENGE);

export const suspended = (): Refusal => new Refusal(403, 'suspended', 'An operator has suspended this account');

/** Writes that no other member sees. */
const OWN_AFFAIRS = /^\/(auth|me|favorites|blocks)(\/|$)/;

/** A suspended member can still read, take their own things back and see to their account. */
function reachesOthers({ method, routeOptions }: FastifyRequest): boolean {
  return !['GET', 'HEAD', 'DELETE'].includes(method) && !OWN_AFFAIRS.test(routeOptions.url ?? '');
}

export function bearerOf(authorization: string | undefined): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
}

export function memberOf({ viewer }: FastifyRequest): Viewer {
  if (viewer === null) throw signInNeeded();
  return viewer;
}

/** Checks access before the body is read. */
export function guardAccess(api: Api, context: Context): void {
  api.decorateRequest('viewer', null);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === undefined) return;
    const guard = async (request: FastifyRequest): Promise<void> => {
      const token = bearerOf(request.headers.authorization);
      if (token === undefined && access === 'anyone') return;
      request.viewer = (token && (await viewerWithToken(context, token))) || null;
      if (request.viewer === null && token && (await wasOfDeletedAccount(context.db, token))) {
        throw new Refusal(401, 'account_deleted', 'This account has been deleted', CHALLENGE);
      }
      const member = memberOf(request);
      if (member.role !== 'operator' && access === 'operator') {
        throw new Refusal(403, 'forbidden', 'This is for operators');
      }
      if (member.suspended && reachesOthers(request)) throw suspended();
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
  });
}
