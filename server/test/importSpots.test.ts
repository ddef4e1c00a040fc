import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { importSpots, previewImport, type ImportPlan } from '../src/import/importSpots';
import { parseSpotFile, readSpotFile, type ReadOptions } from '../src/import/readSpotFile';
import { PACKAGE_ROOT } from '../src/paths';
import { installation } from './support/cli';
import { addMember } from './support/members';
import { startTestServer, type TestServer } from './support/server';

const AS_VALLEYS: ReadOptions = { type: 'valley', activities: ['play'] };
const rowsOf = async (text: string) => (await parseSpotFile(Buffer.from(text), AS_VALLEYS)).spots;
const counts = ({ fresh, repeats, known }: ImportPlan) => ({ added: fresh.length, repeats, known });

describe('importing', () => {
  let server: TestServer;
  beforeEach(async () => void (server = await startTestServer()));
  afterEach(() => server.close());
  const listed = async () => (await server.context.catalogue.read()).listed;
  const update = async (text: string) => importSpots(server.context, await rowsOf(text), { update: true });

  test('adds nothing the second time, even after an edit and a removal', async () => {
    const spots = await rowsOf('name,lat,lng\nOne,37,127\nTwo,37,127\nOne,37,127\nOne,36,127');
    expect(counts(await previewImport(server.context.db, spots))).toEqual({ added: 3, repeats: 1, known: 0 });
    expect(counts(await importSpots(server.context, spots))).toEqual({ added: 3, repeats: 1, known: 0 });

    const [one, two] = await listed();
    await server.updateSpot(one.id, { name: 'Renamed', lat: 37.1 });
    await server.updateSpot(two.id, { removed: true });
    expect(counts(await importSpots(server.context, spots))).toEqual({ added: 0, repeats: 1, known: 3 });
    expect((await listed()).map(({ name }) => name)).toEqual(['Renamed', 'One']);
  });

  test('an update changes only what the file has a column for', async () => {
    await update('name,lat,lng,type,activities,depth,hazards,hasParking\nOne,37,127,sea,scuba,1,Rocks,yes');
    await update('name,lat,lng,hazards,parking\nOne,37,127,,Behind the shop');
    expect(await listed()).toMatchObject([
      { type: 'sea', activities: ['scuba'], depthM: 1, hazards: null, hasParking: 'yes', parking: 'Behind the shop' },
    ]);
  });

  test("an update keeps members' corrections and spots, hides and removals", async () => {
    const file = (depth: number) =>
      [
        'name,lat,lng,depth,hazards',
        ...['Edited', 'Hidden', 'Removed', 'Own'].map((name) => `${name},37,127,${depth},At ${depth}`),
      ].join('\n');
    const [own] = await server.addSpots([{ name: 'Own', lat: 37, lng: 127 }]);
    await update(file(1));
    const [, edited, hidden, removed] = await listed();
    const operator = await addMember(server, { role: 'operator' });
    const edit = { changes: { depthM: 9 }, reason: 'I measured it today' };
    const { id } = (await operator.post(`/spots/${edited.id}/edit-requests`, edit)).body;
    await operator.post(`/operator/edit-requests/${id}`, { status: 'approved' });
    await server.updateSpot(hidden.id, { hidden: true });
    await server.updateSpot(removed.id, { removed: true });

    expect((await update(file(2))).differing).toMatchObject([
      { line: 2, kept: ['depthM'] },
      { line: 3, kept: [] },
    ]);
    expect(await listed()).toMatchObject([own, { depthM: 9, hazards: 'At 2' }]);
    expect((await server.context.catalogue.read()).byId.get(hidden.id)).toMatchObject({ hidden: true, depthM: 2 });
  });

  test('an update that makes a valley a beach cancels its coming reservations', async () => {
    server.clock.set('2027-07-17T09:00:00+09:00');
    await update('name,lat,lng\nOne,37,127');
    const member = await addMember(server);
    await member.post('/reservations', { spotId: (await listed())[0].id, date: '2027-07-18', hour: 10, partySize: 2 });
    await update('name,lat,lng,type\nOne,37,127,sea');
    expect((await member.get('/reservations')).body.items).toMatchObject([{ status: 'cancelled' }]);
  });

  const samples = join(PACKAGE_ROOT, '../shared/spots/import-files');

  test.runIf(existsSync(samples))('takes public files as their publishers saved them', async () => {
    const { spots, problems } = await readSpotFile(join(samples, 'gyeonggi_nature_sites.cp949.csv'), AS_VALLEYS);
    expect(problems.map(({ cause }) => cause)).toEqual(Array(149).fill('no position'));
    expect(counts(await importSpots(server.context, spots))).toEqual({ added: 307, repeats: 25, known: 0 });
    await expect(readSpotFile(join(samples, 'mof_beach_openings_2019.cp949.csv'), AS_VALLEYS)).rejects.toThrow(
      'no latitude and longitude columns',
    );
  });
});

test('the command says which rows differ, and changes them with --update', async () => {
  const { run, dataDir } = await installation();
  const path = join(dataDir, 'spots.csv');
  async function report(rows: string, ...options: string[]) {
    await writeFile(path, `곳,Y,경도,수심,위험요소\n${rows}`);
    const columns = ['--column', 'name=곳', '--column', 'lat=Y'];
    return (await run(['import', path, '--type', 'valley', '--activities', 'play', ...columns, ...options])).stdout;
  }
  expect(await report('가나,37,127,1,\n다라,36,127,1,바위')).toContain('Added 2 spots');
  const corrected = '가나,37,127,2,\n다라,36,127,1,급류';
  expect(await report(corrected)).toContain('2 rows differ from the map. Give --update');
  expect(await report(corrected, '--update')).toMatch(/depthM 1 → 2\n.*hazards "바위" → "급류"\n.*\nUpdated 2 spots/);
});
