import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogSink {
  write: (line: string) => void;
}

/**
 * Addresses, query strings and headers hold tokens and positions, and a database error's details hold the row's values.
 * So a request is logged as its route's pattern, and an error as its message and stack.
 */
export function loggerOptions(settings: Settings, stream?: LogSink): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL ?? (settings.trial ? 'warn' : 'info'),
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' }),
    },
  };
}
