import { DAY_MS } from '@waterspot/core/seoulTime';
import { HOUR_MS, MINUTE_MS } from '@waterspot/core/spots/crowd';
import { gridCellOf } from '@waterspot/core/weather/grid';
import type { WeatherReport } from '@waterspot/core/weather/report';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../src/http/server';
import { readSettings } from '../src/settings';
import { CALL_SPACING_MS } from '../src/weather/allowance';
import { AGENCY_KEY, startAgencies } from './support/agencies';
import { REFUSALS } from './support/agencyReplies';
import { addMember } from './support/members';
import { startTestServer } from './support/server';

const BEACH = { type: 'sea', activities: ['snorkel'], lat: 37.805, lng: 128.908 } as const;
const OBSERVED = 'getUltraSrtNcst';
const iso = (time: string) => new Date(`2027-07-${time}+09:00`).toISOString();

/** A beach in Gangneung and two valleys far from it, at 12:20 on 17 July unless `at` says otherwise. */
async function setUp({ at = '17T12:20', env = {} } = {}) {
  const agencies = await startAgencies({ now: () => server.clock.now() });
  const server = await startTestServer({ env: { ...agencies.env, ...env } });
  onTestFinished(async () => {
    await server.close();
    await agencies.close();
  });
  server.clock.set(iso(at));
  const [beach, valley, farValley] = await server.addSpots([BEACH, {}, { lat: 35.4, lng: 127.6 }]);
  const weather = async (spot = beach) => {
    const { status, body } = await server.get<WeatherReport>(`/spots/${spot!.id}/weather`);
    expect(status).toBe(200);
    return body;
  };
  return { agencies, server, beach: beach!, valley: valley!, farValley: farValley!, weather };
}

describe('a report', () => {
  test('has current weather, seven merged days and the sea', async () => {
    const { weather, beach, agencies } = await setUp();
    const { daily, ...report } = await weather();
    const buoy = { name: '경포대해수욕장', distanceM: expect.closeTo(2150, -3), time: iso('17T12:15') };
    expect(report).toEqual({
      spotId: beach.id,
      fetchedAt: iso('17T12:20'),
      pending: false,
      retryAfterS: null,
      ashore: null,
      current: { observedAt: iso('17T12:00'), condition: 'clear', tempC: 24.3, humidity: 64, windMs: 2.4, rainMm: 0 },
      marine: {
        waveM: 0.7,
        waveStation: buoy,
        waterTempC: 22.4,
        waterTempStation: buoy,
        tides: [
          { time: iso('17T03:21'), type: 'high', heightM: 1.43 },
          { time: iso('17T09:34'), type: 'low', heightM: 0.28 },
          { time: iso('17T15:47'), type: 'high', heightM: 1.52 },
          { time: iso('17T22:05'), type: 'low', heightM: -0.04 },
        ],
        tideStation: { name: '강릉항', distanceM: expect.closeTo(5250, -3), time: iso('17T12:20') },
        noStation: { waves: false, waterTemp: false, tides: false },
      },
    });
    expect(daily.map((day) => [day.date, day.condition, day.minC, day.maxC, day.rainChance, day.wind])).toEqual([
      ['2027-07-17', 'clear', 18, 27, 10, 'light'],
      ['2027-07-18', 'rain', 19, 28, 70, 'light'],
      ['2027-07-19', 'clear', 20, 29, 10, 'light'],
      ['2027-07-20', 'clear', 21, 30, 10, 'strong'],
      ['2027-07-21', 'cloudy', 19, 28, 20, null],
      ['2027-07-22', 'rain', 20, 29, 80, null],
      ['2027-07-23', 'cloudy', 21, 30, 20, null],
    ]);
    expect(agencies.callsTo('getMidTa')).toMatchObject([{ regId: '11D20501', tmFc: '202707170600' }]);
    expect(agencies.callsTo('getMidLandFcst')).toMatchObject([{ regId: '11D20000' }]);
  });

  test.each(['17T00:05', '17T02:09', '17T02:10', '17T06:05', '17T17:30', '17T18:30', '17T23:30'])(
    'has seven whole days from today at %s',
    async (at) => {
      const { weather } = await setUp({ at });
      const { daily, current, marine } = await weather();
      expect(daily.map(({ date }) => date.slice(8))).toEqual(['17', '18', '19', '20', '21', '22', '23']);
      for (const { condition, minC, maxC, rainChance } of daily)
        expect([condition, minC, maxC, rainChance]).not.toContain(null);
      expect([current?.tempC, marine?.waveM]).toEqual([24.3, 0.7]);
    },
  );

  test("before 02:10 asks for yesterday's last issue, and reads all of its pages", async () => {
    const { weather, agencies, valley } = await setUp({ at: '17T01:30' });
    agencies.editRows((rows) => [...Array(500).fill({ category: 'UUU' }), ...rows], 'getVilageFcst');
    const report = await weather(valley);
    expect(agencies.callsTo('getVilageFcst')).toMatchObject(
      ['1', '2'].map((pageNo) => ({ base_date: '20270716', base_time: '2300', pageNo })),
    );
    expect(report.daily[3]).toMatchObject({ date: '2027-07-20', maxC: 31, wind: 'strong' });
  });

  test('has no marine block inland, and asks KHOA nothing', async () => {
    const { weather, agencies, valley } = await setUp();
    expect((await weather(valley)).marine).toBeNull();
    expect(agencies.calls.filter(({ query }) => query.obsCode)).toEqual([]);
  });

  test('is empty without a key, and no call is made', async () => {
    const { weather, agencies } = await setUp({ env: { DATA_GO_KR_KEY: '' } });
    const marine = { waveM: null, waterTempC: null, tides: [], tideStation: null };
    expect(await weather()).toMatchObject({ fetchedAt: null, current: null, daily: [], marine });
    expect(agencies.calls).toEqual([]);
  });

  test('is refused for unknown, hidden and removed spots', async () => {
    const { server, agencies, beach, valley } = await setUp();
    await server.updateSpot(beach.id, { hidden: true });
    await server.updateSpot(valley.id, { removed: true });
    for (const id of ['nothing', beach.id, valley.id])
      expect((await server.get(`/spots/${id}/weather`)).status).toBe(404);
    expect(agencies.calls).toEqual([]);
  });

  test("of a hidden spot is given to the spot's author", async () => {
    const { server } = await setUp();
    const author = await addMember(server);
    const [spot] = await server.addSpots([{ createdBy: author.id }]);
    await server.updateSpot(spot!.id, { hidden: true });
    expect((await author.get(`/spots/${spot!.id}/weather`)).body.current.tempC).toBe(24.3);
  });

  test('steps back to an earlier issue when KMA is late', async () => {
    const { weather, agencies } = await setUp();
    agencies.failWith('03', ({ query }) => Number(query.base_time) >= 1100);
    const { current, daily } = await weather();
    expect([current?.observedAt, daily[1]?.issuedAt]).toEqual([iso('17T10:00'), iso('17T08:00')]);
  });

  test("keeps the morning's fourth day when the evening issue comes and the short-range feed is down", async () => {
    const { weather, agencies, server } = await setUp();
    await weather();
    agencies.failWith('10', 'getVilageFcst');
    server.clock.set(iso('17T18:30'));
    const { daily } = await weather();
    expect(daily.slice(4, 6)).toMatchObject([{ issuedAt: iso('17T06:00'), maxC: 28 }, { issuedAt: iso('17T18:00') }]);
  });

  test('takes a named town ashore when the cell is masked as sea', async () => {
    const { weather, agencies } = await setUp();
    const { nx, ny } = gridCellOf(BEACH);
    agencies.editRows(
      (rows) => rows.map((row) => ({ ...row, obsrValue: '-998.9', fcstValue: '-999' })),
      ({ query }) => query.nx === String(nx) && query.ny === String(ny),
    );
    expect(await weather()).toMatchObject({ ashore: { name: '강릉시' }, current: { tempC: 24.3 } });
  });

  test('passes over a buoy without waves, and leaves missing values null', async () => {
    const { weather, agencies } = await setUp();
    agencies.editRows(
      (rows) => rows.map((row) => ({ ...row, wvhgt: null })),
      ({ query }) => query.obsCode === 'TW_0089',
    );
    agencies.editRows((rows) => rows.map((row) => (row.category === 'WSD' ? { ...row, obsrValue: '-998' } : row)));
    expect(await weather()).toMatchObject({
      current: { windMs: null },
      marine: { waveStation: { name: '망상해수욕장' }, waterTempStation: { name: '경포대해수욕장' } },
    });
  });

  test('leaves out values that cannot be, and readings from the future', async () => {
    const { weather, agencies } = await setUp();
    const broken = { T1H: '-99', TMX: '99.9', POP: '250' };
    const breaking = (row) =>
      broken[row.category] && { obsrValue: broken[row.category], fcstValue: broken[row.category] };
    agencies.editRows((rows) => rows.map((row) => ({ ...row, wvhgt: 99.9, predcTdlvVl: 9999, ...breaking(row) })));
    agencies.editRows((rows) => [{ ...rows[0], obsrvnDt: '2027-07-19 12:00', wtem: 30 }, ...rows], 'twRecent');
    const { current, daily, marine } = await weather();
    expect([current, daily[1].maxC, daily[1].rainChance, marine.waveM, marine.tides[0].heightM]).toEqual(
      Array(5).fill(null),
    );
    expect(marine.waterTempC).toBe(22.4);
  });

  test("says that Jeju's north-west has no buoy, and takes its tides from the north coast", async () => {
    const { weather, server } = await setUp();
    const [hyeopjae] = await server.addSpots([{ ...BEACH, lat: 33.394, lng: 126.2397 }]);
    expect((await weather(hyeopjae)).marine).toMatchObject({
      waveM: null,
      tideStation: { name: '제주' },
      waterTempStation: { name: '제주' },
      noStation: { waves: true, waterTemp: false, tides: false },
    });
  });
});

describe('the cache', () => {
  test('serves neighbours for 30 minutes, then asks again for what can change', async () => {
    const { weather, agencies, server } = await setUp();
    const [neighbour] = await server.addSpots([{ ...BEACH, lat: BEACH.lat + 0.001 }]);
    await weather();
    agencies.calls.length = 0;
    server.clock.advance(30 * MINUTE_MS - 1);
    expect((await weather(neighbour)).fetchedAt).toBe(iso('17T12:20'));
    expect(agencies.calls).toEqual([]);
    server.clock.advance(1);
    expect((await weather()).fetchedAt).toBe(iso('17T12:50'));
    expect([OBSERVED, 'tideFcstHghLw'].map((name) => agencies.callsTo(name).length)).toEqual([1, 0]);
  });

  test('makes one call for simultaneous requests to two servers', async () => {
    const { weather, agencies, server, beach } = await setUp();
    const { api } = await buildServer({ ...server.context, logSink: { write: () => {} } });
    onTestFinished(() => api.close());
    const fromSecond = async () => (await api.inject(`/spots/${beach.id}/weather`)).json();
    const reports = await Promise.all(Array.from({ length: 20 }, (_, n) => (n % 2 ? weather() : fromSecond())));
    for (const report of reports) expect(report).toMatchObject({ current: { tempC: 24.3 }, marine: { waveM: 0.7 } });
    const calls = agencies.calls.map((call) => JSON.stringify(call));
    expect(calls).toEqual([...new Set(calls)]);
  });

  test('takes over the lease of a server that died', async () => {
    const { weather, server } = await setUp();
    await weather();
    const dueAt = server.clock.now() + 30_000;
    await server.context.db.updateTable('weatherFeeds').set({ leased: 1, dueAt }).execute();
    server.clock.advance(MINUTE_MS);
    expect((await weather()).fetchedAt).toBe(iso('17T12:21'));
  });

  test('books every call a turn of its own', async () => {
    const { weather, agencies, server } = await setUp();
    const { db } = server.context;
    const start = Date.now() + 1000;
    await db.updateTable('weatherPace').set({ bookedAt: start }).execute();
    await weather();
    const { bookedAt } = await db.selectFrom('weatherPace').selectAll().executeTakeFirstOrThrow();
    expect(bookedAt).toBeGreaterThanOrEqual(start + agencies.calls.length * CALL_SPACING_MS);
    expect(Date.now()).toBeGreaterThanOrEqual(start);
  });

  test("serves old data with its time, but not yesterday's forecast or tides", async () => {
    const { weather, agencies, server } = await setUp();
    await weather();
    agencies.answer(REFUSALS.plainText(500, 'Unexpected errors'));
    server.clock.advance(DAY_MS);
    const report = await weather();
    expect(report).toMatchObject({
      fetchedAt: iso('17T12:20'),
      current: { observedAt: iso('17T12:00') },
      marine: { waveStation: { time: iso('17T12:15') }, tides: [], tideStation: null },
    });
    expect(report.daily[0]).toMatchObject({ date: '2027-07-18', issuedAt: iso('17T11:00'), maxC: 28 });
  });

  test('is cleared of old rows', async () => {
    const { weather, server, valley } = await setUp();
    await weather();
    server.clock.advance(7 * DAY_MS + HOUR_MS);
    await weather(valley);
    const { db, chores } = server.context;
    await chores.run();
    expect(await db.selectFrom('weatherFeeds').select('fetchedAt').distinct().execute()).toEqual([
      { fetchedAt: server.clock.now() },
    ]);
    expect(await db.selectFrom('weatherCalls').select('date').distinct().execute()).toEqual([{ date: '2027-07-24' }]);
  });
});

describe('failures', () => {
  const serviceError = { status: 200, type: 'application/json', text: '{"response":{"header":{"resultCode":"10"}}}' };

  test.each([
    ["the agency's own code", serviceError, '10'],
    ['gateway XML with HTTP 200', REFUSALS.gatewayXml('30'), '30'],
    ['gateway JSON', REFUSALS.gatewayJson('31'), '31'],
    ['plain text that repeats the key', REFUSALS.plainText(502, `Error forwarding ${AGENCY_KEY}`), 'HTTP 502'],
    ['an HTML page', REFUSALS.html(), 'HTTP 400'],
  ])('%s costs one block, is logged without the key and is remembered briefly', async (_, canned, reason) => {
    const { weather, agencies, server } = await setUp();
    agencies.answer(canned, OBSERVED);
    const report = await weather();
    expect(report).toMatchObject({
      pending: false,
      retryAfterS: 120,
      current: null,
      daily: { length: 7 },
      marine: { waveM: 0.7 },
    });
    expect(server.logs.join()).toContain(`${reason}"`);
    expect(server.logs.join() + JSON.stringify(report)).not.toContain('standIn');

    agencies.clear();
    server.clock.advance(30_000);
    expect(await weather()).toMatchObject({ current: null, retryAfterS: 90 });
    expect(agencies.callsTo(OBSERVED)).toHaveLength(1);
    server.clock.advance(10 * MINUTE_MS);
    expect((await weather()).current?.tempC).toBe(24.3);
  });

  test('a refused key is reported, and not tried again for the next place', async () => {
    const { weather, agencies, server, valley } = await setUp({ env: { DATA_GO_KR_KEY: 'wrong+key/==' } });
    await weather();
    const calls = agencies.calls.length;
    expect((await weather(valley)).fetchedAt).toBeNull();
    expect(agencies.calls).toHaveLength(calls);
    expect(server.logs.join()).toContain('check DATA_GO_KR_KEY');
  });

  test('an error that quotes the address does not bring the key into the log', async () => {
    const { weather, agencies, server } = await setUp();
    // fetch refuses an address with credentials, and names the whole address in its error.
    server.context.settings.DATA_GO_KR_URL = agencies.env.DATA_GO_KR_URL.replace('//', '//user:word@');
    expect((await weather()).fetchedAt).toBeNull();
    expect(server.logs.join()).toContain('unreachable');
    expect(server.logs.join()).not.toContain('standIn');
  });

  test("the portal's Encoding key is refused at start, without being echoed", () => {
    expect(() => readSettings({ DATA_GO_KR_KEY: encodeURIComponent(AGENCY_KEY) }, 'real')).toThrow(
      /^Wrong setting DATA_GO_KR_KEY: (?!.*standIn).*Decoding/,
    );
  });

  test('the per-second refusal is retried once', async () => {
    const { weather, agencies } = await setUp();
    const isFirst = ({ operation }) => operation === OBSERVED && agencies.callsTo(OBSERVED).length === 1;
    agencies.answer(REFUSALS.plainText(429, 'API rate limit exceeded'), isFirst);
    expect((await weather()).current?.tempC).toBe(24.3);
    expect(agencies.callsTo(OBSERVED)).toHaveLength(2);
  });

  test.each([
    ['our own count', undefined, { DATA_GO_KR_DAILY_QUOTA: '1' }],
    ['code 22', REFUSALS.gatewayXml('22'), {}],
    ['HTTP 429', REFUSALS.plainText(429, 'API token quota exceeded'), {}],
  ])('a quota spent by %s stops that operation until midnight in Korea', async (_, canned, env) => {
    const { weather, agencies, server, valley, farValley } = await setUp({ env });
    if (canned) agencies.answer(canned, OBSERVED);
    await weather(valley);
    agencies.clear();
    server.clock.set(iso('17T23:57'));
    expect(await weather()).toMatchObject({ current: null, marine: { waveM: 0.7 } });
    expect(agencies.callsTo(OBSERVED)).toHaveLength(1);
    server.clock.set(iso('18T00:00'));
    expect((await weather(farValley)).current?.tempC).toBe(24.3);
  });

  test('a feed that hangs leaves the other blocks, and its late answer serves the next request', async () => {
    const { weather, agencies } = await setUp();
    const release = agencies.hang('twRecent');
    expect(await weather()).toMatchObject({
      pending: true,
      current: { tempC: 24.3 },
      daily: { length: 7 },
      marine: { waveM: null, tides: { length: 4 } },
    });
    release();
    await vi.waitFor(
      async () => expect(await weather()).toMatchObject({ pending: false, marine: { waveM: 0.7 } }),
      20_000,
    );
    expect(agencies.callsTo('twRecent')).toHaveLength(1);
  });

  test('old data is served while every feed hangs', async () => {
    const { weather, agencies, server } = await setUp();
    const before = await weather();
    agencies.hang();
    server.clock.advance(HOUR_MS);
    expect(await weather()).toEqual({ ...before, pending: true });
  });
});
