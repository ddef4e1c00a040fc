import { afterEach, describe, expect, it, jest } from '@jest/globals';

import { CatalogueSource, testSpot, testSpots } from './support/catalogue';
import savedByFormat1 from './fixtures/phone-cache-1.json';

type Entries = readonly (readonly [string, string | null])[];

/** Starts the data layer afresh over what the device holds. */
async function launch(entries: Entries = []) {
  jest.resetModules();
  const device = jest.requireMock<typeof import('@react-native-async-storage/async-storage').default>(
    '@react-native-async-storage/async-storage',
  );
  await device.multiSet(entries as [string, string][]);
  const store = jest.requireActual<typeof import('@/catalogue/store')>('@/catalogue/store');
  const { serveApi } = jest.requireActual<typeof import('./support/api')>('./support/api');
  return {
    ...store,
    device,
    serveApi,
    state: store.useCatalogue.getState,
    serve: (source: CatalogueSource) => serveApi(({ params }) => ({ body: source.reply(params) })),
    entries: async () => device.multiGet(await device.getAllKeys()),
  };
}

async function synced() {
  const source = new CatalogueSource(testSpots(3));
  source.crowds = [['spot-1', 12, 100, 0, 1]];
  const app = await launch();
  app.serve(source);
  await app.openCatalogue();
  return { source, app };
}

afterEach(() => void jest.restoreAllMocks());

describe('the catalogue store', () => {
  it('shows the saved copy before it asks the network, and keeps it when nothing answers', async () => {
    const { app: before } = await synced();
    const app = await launch(await before.entries());
    let shownWhenAsked;
    app.serveApi(() => ((shownWhenAsked = app.state()), 'offline'));
    await app.openCatalogue();
    expect(shownWhenAsked).toEqual(before.state());
    expect(app.state()).toEqual({ ...before.state(), stale: true });
  });

  it('fails only with nothing saved and no reply, and recovers', async () => {
    const app = await launch();
    app.serveApi(() => 'offline');
    await app.openCatalogue();
    expect(app.state()).toMatchObject({ status: 'failed', savedAt: null });
    app.serve(new CatalogueSource());
    await app.syncCatalogue();
    expect(app.state()).toMatchObject({ status: 'ready', spots: [], stale: false });
  });

  it('changes nothing for a malformed reply', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { source, app } = await synced();
    const [shown, stored] = [app.state(), await app.entries()];
    app.serveApi(() => ({ body: { ...source.reply(), rows: [[]] } }));
    await app.syncCatalogue();
    expect(app.state()).toEqual({ ...shown, stale: true });
    expect(await app.entries()).toEqual(stored);
    expect(warn).toHaveBeenCalledTimes(1);
  });

  it('shows changes on a full disk, and saves them once there is room', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { source, app } = await synced();
    source.put(testSpot(3));
    jest.mocked(app.device.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await app.syncCatalogue();
    expect(app.state().spots).toHaveLength(4);
    await app.syncCatalogue();
    const later = await launch(await app.entries());
    later.serveApi(() => 'offline');
    await later.openCatalogue();
    expect(later.state().spots).toHaveLength(4);
  });

  it('keeps an own spot through an older reply, and answers calls during a sync with one more', async () => {
    const { source, app } = await synced();
    let ownWrites: Promise<unknown> | undefined;
    const requests = app.serveApi(({ params }) => {
      const body = source.reply(ownWrites ? params : {});
      if (!ownWrites) {
        source.put(testSpot(3));
        app.showSpotNow(testSpot(3));
        ownWrites = Promise.all([app.syncCatalogue(), app.syncCatalogue()]);
      }
      return { body };
    });
    const counts = new Set<number>();
    app.useCatalogue.subscribe(({ spots }) => counts.add(spots.length));
    await app.syncCatalogue();
    await ownWrites;
    expect([...counts]).toEqual([4]);
    expect(requests).toHaveLength(2);

    source.remove('spot-3');
    await app.syncCatalogue();
    expect(app.state().spots).toHaveLength(3);
  });

  it('gives the whole catalogue longer than a poll, and a poll longer after a time-out', async () => {
    const app = await launch();
    const source = new CatalogueSource(testSpots(1));
    const requests = app.serveApi(({ params }) => (requests.length === 2 ? 'timeout' : { body: source.reply(params) }));
    for (let i = 0; i < 4; i++) await app.syncCatalogue();
    expect(requests.map(({ timeout }) => timeout)).toEqual([120_000, 15_000, 120_000, 15_000]);
  });

  // Phones in use hold this. Add a fixture for a new format; never change this one.
  it('opens whole what format 1 saved', async () => {
    const app = await launch(Object.entries(savedByFormat1));
    const requests = app.serveApi(() => 'offline');
    await app.openCatalogue();
    const { spots, crowds, savedAt } = app.state();
    expect(spots.map(({ name }) => name)).toEqual(['시험 계곡', '시험 해변', '시험 잠수풀']);
    expect(spots[1]).toMatchObject({
      id: 'spot-1',
      name: '시험 해변',
      lat: 33.4,
      lng: 126.3,
      address: '제주특별자치도 제주시',
      type: 'sea',
      activities: ['snorkel', 'play'],
      source: '시험 자료',
      depthM: 2.5,
      hasParking: 'yes',
      hazards: '이안류 주의',
      description: '모래 바닥',
      parking: '공영 주차장',
      waterQuality: 'clear',
      verified: true,
      ratingAvg: 4.5,
      ratingCount: 2,
      mediaIds: ['photo-1'],
    });
    expect([...crowds.values()]).toEqual([['spot-1', 12, 29_980_000, 0, 499_666]]);
    expect(savedAt).toBe(1_798_800_030_000);
    expect(requests).toHaveLength(1);
  });

  it('downloads again, once, what another release saved, since its rows may lack facts', async () => {
    const source = new CatalogueSource(testSpots(3, { hasToilet: 'yes' }));
    const app = await launch(Object.entries(savedByFormat1));
    app.serve(source);
    await app.openCatalogue();
    expect(app.state().spots.map(({ hasToilet }) => hasToilet)).toEqual(['yes', 'yes', 'yes']);

    const later = await launch(await app.entries());
    const requests = later.serve(source);
    await later.openCatalogue();
    expect(requests[0]!.params).toMatchObject({ epoch: 'first', since: 3 });
  });

  it('fetches the danger zones when their tag changes, tries again after a failure, and keeps them offline', async () => {
    const source = new CatalogueSource(testSpots(1));
    const zone = { name: '시험 구역', kind: 'fatal', lat: 35, lng: 127 };
    let list: object | undefined;
    const app = await launch();
    const requests = app.serveApi(({ url, params }) =>
      url === '/zones' ? (list ? { body: list } : 'timeout') : { body: { ...source.reply(params), zonesTag: 'one' } },
    );
    await app.syncCatalogue();
    expect(app.state()).toMatchObject({ status: 'ready', stale: true });
    list = { tag: 'one', zones: [zone, { ...zone, kind: 'of a newer release' }] };
    await app.syncCatalogue();
    await app.syncCatalogue();
    expect(requests.filter(({ url }) => url === '/zones')).toHaveLength(2);

    const later = await launch(await app.entries());
    later.serveApi(() => 'offline');
    await later.openCatalogue();
    expect(jest.requireActual<any>('@/catalogue/zones').useZoneList.getState().zones).toEqual([zone]);
  });
});
