import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { Chores } from '../chores';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Events } from '../events';
import { WEB_DIR } from '../paths';
import type { Settings } from '../settings';
import { createCatalogue } from '../spots/catalogue';
import type { Api } from './api';
import { sendError } from './errorReplies';
import { loggerOptions, type LogSink } from './logging';
import { securityHeaders } from './securityHeaders';
import { SUBJECTS } from './subjects';
import { serveWebApp } from './webApp';

const JSON_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

export interface ServerParts {
  db: Db;
  settings: Settings;
  now?: () => number;
  webDir?: string;
  logSink?: LogSink;
}

/** The whole server, not yet listening. Closing it leaves the database open for whoever opened it. */
export async function buildServer(parts: ServerParts): Promise<{ api: Api; context: Context }> {
  const { db, settings, now = Date.now, webDir = WEB_DIR, logSink } = parts;
  const api = Fastify({
    logger: loggerOptions(settings, logSink),
    // Every open map polls, so a line for each request would bury the failures.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  const { log } = api;
  const events = new Events((err, name) => log.error({ err }, `A listener for ${name} failed`));
  const chores = new Chores(log);
  const context: Context = { db, settings, now, catalogue: createCatalogue(db), events, chores, log };
  api.addHook('onClose', () => chores.stop());

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  await api.register(helmet, securityHeaders(settings));
  await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  for (const addRoutes of SUBJECTS) await addRoutes(api, context);
  await serveWebApp(api, webDir);
  return { api, context };
}
