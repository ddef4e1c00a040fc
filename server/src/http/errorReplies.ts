import { STATUS_CODES } from 'node:http';
import type { ErrorReply } from '@waterspot/core/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../errors';

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const name = instancePath.split('/')[1] || error.validationContext;
      return `${name}: ${message}`;
    });
    return new Refusal(400, 'invalid', [...new Set(problems)].join('; '));
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return null;
  const code = (STATUS_CODES[status] ?? 'refused').toLowerCase().replaceAll(' ', '_');
  return new Refusal(status, code, error.message);
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (refusal === null) {
    request.log.error({ err: error, req: request }, 'Request failed');
    refusal = new Refusal(500, 'internal', 'Something went wrong on the server');
  }
  const body: ErrorReply = { code: refusal.code, message: refusal.message };
  reply.code(refusal.status).headers(refusal.headers).send(body);
}
