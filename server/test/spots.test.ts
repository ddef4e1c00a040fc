import { spotDetailSchema, type SpotReply } from '@waterspot/core/spots/schemas';
import { ACTIVITIES, SPOT_TYPES } from '@waterspot/core/spots/spot';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { starterSpots } from '../../core/test/support/starterSpots';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ starterSpots: true })));
afterAll(() => server.close());

const list = async (query: string) => (await server.get<{ spots: SpotReply[] }>(`/spots?${query}`)).body.spots;

describe('GET /spots', () => {
  test.each([
    ['', 1186],
    ['bbox=&activity=&type=&minDepth=&maxDepth=&parking=', 1186],
    ['type=sea', 472],
    ['type=valley', 676],
    ['type=pool', 38],
    ['type=pool&type=valley', 714],
    ['activity=play', 1088],
    ['activity=scuba', 88],
    ['activity=snorkel', 84],
    ['activity=freedive', 50],
    ['activity=freedive&type=sea,valley', 13],
    ['minDepth=0', 521],
    ['toilet=yes', 596],
    ['managed=yes', 477],
  ])('?%s gives %i spots', async (query, count) => {
    expect(await list(query)).toHaveLength(count);
  });

  test('gives every starter fact as the file has it, in its order', async () => {
    expect(await list('')).toMatchObject(starterSpots.map(({ id: _, ...facts }) => facts));
  });

  test('agrees with a plain scan for any filter and box', async () => {
    // Edges that fall exactly on a spot are the likeliest to go wrong.
    const span = (values: number[], min: number, max: number) => {
      const edge = fc.oneof(fc.constantFrom(...values), fc.double({ min, max, noNaN: true }));
      return fc.tuple(edge, edge).map((pair) => pair.sort((a, b) => a - b));
    };
    const [lngs, lats] = [starterSpots.map(({ lng }) => lng), starterSpots.map(({ lat }) => lat)];
    const filters = fc.record({
      box: fc.option(fc.tuple(span(lngs, 124, 133), span(lats, 32, 39))),
      activities: fc.subarray([...ACTIVITIES]),
      types: fc.subarray([...SPOT_TYPES]),
      min: fc.constantFrom(null, null, 0, 1, 1.5),
      max: fc.constantFrom(null, null, 1.5, 5, 20),
      parking: fc.constantFrom(false, false, true),
    });
    await fc.assert(
      fc.asyncProperty(filters, async ({ box, activities, types, min, max, parking }) => {
        const query = new URLSearchParams({
          bbox: box ? [box[0][0], box[1][0], box[0][1], box[1][1]].join() : '',
          activity: activities.join(),
          type: types.join(),
          minDepth: String(min ?? ''),
          maxDepth: String(max ?? ''),
          parking: parking ? 'yes' : '',
        });
        const expected = starterSpots.filter(
          (spot) =>
            (!box || (spot.lng >= box[0][0] && spot.lng <= box[0][1])) &&
            (!box || (spot.lat >= box[1][0] && spot.lat <= box[1][1])) &&
            (activities.length === 0 || activities.some((activity) => spot.activities.includes(activity))) &&
            (types.length === 0 || types.includes(spot.type)) &&
            (min === null || (spot.depthM !== null && spot.depthM >= min)) &&
            (max === null || (spot.depthM !== null && spot.depthM <= max)) &&
            (!parking || spot.hasParking === 'yes'),
        );
        const label = ({ name, lat }: { name: string; lat: number }) => `${name} ${lat}`;
        expect((await list(String(query))).map(label)).toEqual(expected.map(label));
      }),
      { numRuns: 200 },
    );
  });

  test.each([
    ['bbox=1,2,3', 'bbox'],
    ['bbox=126,,127,38', 'bbox'],
    ['bbox=127,37,126,38', 'bbox'],
    ['bbox=37,126,38,127', 'bbox'],
    ['bbox=126,37,1e999,38', 'bbox'],
    ['activity=surf', 'activity'],
    ['type=sea,lake', 'type'],
    ['minDepth=deep', 'minDepth'],
    ['maxDepth=-1', 'maxDepth'],
    ['minDepth=5&maxDepth=1', 'minDepth'],
    ['parking=maybe', 'parking'],
  ])('?%s is refused, naming %s', async (query, name) => {
    expect(await server.get(`/spots?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: expect.stringMatching(`^${name}: `) },
    });
  });
});

describe('GET /spots/:id', () => {
  test('gives the public fields and no others', async () => {
    const [first] = await list('');
    const { body } = await server.get(`/spots/${first.id}`);
    expect(spotDetailSchema.strict().parse(body)).toEqual({ ...first, zonesNear: [] });
    expect(body).toMatchObject({ name: '가평 K26', depthM: 26, headcount: null, headcountAgeMin: null, planned: 0 });
  });

  test.each(['nothing', '%00', 'constructor'])('%s is not found', async (id) => {
    expect(await server.get(`/spots/${id}`)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
