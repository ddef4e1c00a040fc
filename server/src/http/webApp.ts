import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { notFound } from '../errors';
import type { Api } from './api';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

export function hasWebApp(webDir: string): boolean {
  return existsSync(join(webDir, 'index.html'));
}

function isPageVisit({ method, headers, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && (headers.accept ?? '').includes('text/html') && !extname(path);
}

/** Serves the web build where there is one. A browser gets the app at any path that is neither a route nor a file. */
export async function serveWebApp(api: Api, webDir: string): Promise<void> {
  const built = hasWebApp(webDir);
  if (built) {
    await api.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  api.setNotFoundHandler((request, reply) => {
    if (built && isPageVisit(request)) return reply.sendFile('index.html');
    throw notFound('route');
  });
}
