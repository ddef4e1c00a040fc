import { catalogueReplySchema } from '@waterspot/core/spots/catalogue';
import { expect, it } from 'vitest';
import { spotListSchema } from '../src/spots/listSchemas';
import { searchReplySchema } from '../src/spots/searchRoute';
import { ROUTES } from './support/routeTable';
import { valleyServer } from './support/visits';

it("gives every route's success its real status, a schema unless it is 204, and lower-case tags", async () => {
  const { paths } = (await (await valleyServer()).guest.get('/openapi.json')).body;
  for (const [route, [statuses]] of Object.entries(ROUTES)) {
    const [method, path] = route.split(' ') as [string, string];
    const { tags, responses } = paths[path][method.toLowerCase()];
    expect(tags.join(), route).toMatch(/^[a-z ]+$/);
    for (const status of statuses.filter((code) => code < 300)) {
      expect(responses[status], route).toBeDefined();
      expect('content' in responses[status], route).toBe(status !== 204);
    }
  }
});

it('describes the replies that are sent unchecked as they are', async () => {
  const { guest, ana, spotId } = await valleyServer();
  await ana.post(`/spots/${spotId}/headcount`, { count: 3 });
  const schemas = {
    '/spots': spotListSchema,
    '/spots/search?q=test': searchReplySchema,
    '/catalogue': catalogueReplySchema,
  };
  for (const [path, schema] of Object.entries(schemas)) {
    const { body, text } = await guest.get(path);
    expect(text).toContain(spotId);
    expect(schema.parse(body)).toEqual(body);
  }
});
