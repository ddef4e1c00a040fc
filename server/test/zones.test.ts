import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { createCatalogue } from '../src/spots/catalogue';
import { loadZones } from '../src/zones/lists';
import { installation } from './support/cli';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const zones = async () => (await server.get('/zones')).body.zones;
const zone = { name: '시험 구역', kind: 'danger', ground: null, lat: 36, lng: 128, radiusM: null, depthM: null };

test('ships the official zones, which are no spots', async () => {
  const shipped = await zones();
  expect(shipped).toHaveLength(1128);
  expect(shipped.filter(({ kind }) => kind === 'fatal')).toHaveLength(200);
  expect((await server.get('/spots')).body.spots).toEqual([]);
});

test('every spot but a pool lists the zones near it', async () => {
  const { name, lat, lng } = (await zones())[0];
  const near = { lat: lat + 0.001, lng };
  const spots = await server.addSpots([near, { ...near, type: 'pool' }, { lat: 36, lng: 128 }]);
  const [valley, pool, far] = await Promise.all(spots.map(async ({ id }) => (await server.get(`/spots/${id}`)).body));
  expect(valley.zonesNear[0]).toEqual({ name, kind: 'noEntry', distanceM: 111 });
  expect([pool.zonesNear, far.zonesNear]).toEqual([[], []]);
});

test("a later list replaces its own publisher's zones alone, and a running server tells phones", async () => {
  const before = (await server.get('/catalogue')).body.zonesTag;
  const next = { ...zone, year: 2026, source: 'MOIS' };
  await loadZones({ ...server.context, catalogue: createCatalogue(server.context.db) }, [next]);
  await expect.poll(async () => (await server.get('/catalogue')).body.zonesTag, { timeout: 10_000 }).not.toBe(before);
  const now = await zones();
  expect(now.filter(({ source }) => source === 'MOIS')).toEqual([next]);
  expect(now.filter(({ source }) => source === 'KCG')).toHaveLength(859);
});

test('an older list, or one too long for a phone, changes nothing', async () => {
  const other = { ...zone, year: 2026, source: '시험군' };
  await expect(loadZones(server.context, [other, { ...zone, year: 2024, source: 'MOIS' }])).rejects.toThrow(/of 2024/);
  await expect(loadZones(server.context, Array(3000).fill(other))).rejects.toThrow(/at most 4000/);
  expect(await zones()).toHaveLength(1128);
});

test('import-zones takes a file as a spreadsheet saves it, and nothing of one with a bad row', async () => {
  const site = await installation();
  const file = join(site.dataDir, 'zones.csv');
  const rows = [
    '2026년 목록',
    '',
    'Name;Kind;Lat;Lng;RadiusM;Year;Source',
    '시험 구역;NO ENTRY;36,5;128;;2026;행정안전부',
  ];
  await writeFile(file, [...rows, '다른 구역;safe;36;128;;2026;MOIS'].join('\r\n'));
  expect(await site.run(['import-zones', file])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Line 5: unknown kind "safe".*\n1 of 2 rows cannot be used/),
  });

  await writeFile(file, rows.join('\r\n'));
  const mistyped = await site.run(['import-zones', file], { DATA_DIR: join(site.dataDir, 'typo'), DATABASE_URL: '' });
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('Check DATA_DIR') });

  await (await openDatabase(readSettings(site.env, 'real'))).destroy();
  const { code, stdout } = await site.run(['import-zones', file]);
  const report = '"MOIS", 2026: 1, in place of 269 of 2025\n"KCG", 2023: 859\n';
  expect([code, stdout]).toEqual([0, expect.stringContaining(report)]);
});
