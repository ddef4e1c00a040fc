import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { description, version } from '../../../package.json';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifySchema {
    /** Like `response`, but only for the document: for files, and for bodies too large to check on every request. */
    uncheckedResponse?: Record<number, unknown>;
  }
}

const SECURITY: Record<string, Record<string, string[]>[]> = {
  anyone: [{}, { bearer: [] }],
  member: [{ bearer: [] }],
  operator: [{ bearer: [] }],
};

/** Serves `/openapi.json`, made from the schemas that the routes added after this one check with. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Water Play Spot Map', description, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { uncheckedResponse, ...checked } = input.schema ?? {};
      const { schema, url } = jsonSchemaTransform({ ...input, schema: { response: uncheckedResponse, ...checked } });
      const access = input.route.config?.access;
      return { url, schema: { ...schema, ...(access && { security: SECURITY[access], 'x-access': access }) } };
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
