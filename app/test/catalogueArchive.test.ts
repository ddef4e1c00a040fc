import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';

import { CatalogueArchive } from '@/catalogue/archive';
import { CATALOGUE_KEYS as KEYS, type Manifest } from '@/catalogue/records';
import { applyReply, NOTHING_SYNCED, readReply, type Snapshot } from '@/catalogue/snapshot';

import { CatalogueSource, MemoryStore, testSpot, testSpots } from './support/catalogue';

const SMALL_CHUNK = 900;

const pull = (source: CatalogueSource, known = NOTHING_SYNCED, now = 1) =>
  applyReply(
    known,
    source.reply({ epoch: known.cursor?.epoch, since: known.cursor?.revision, crowdTag: known.crowdTag }),
    now,
  );
const reopen = (store: MemoryStore) => new CatalogueArchive(store).load();
const chunksOf = (store: MemoryStore, key: string = KEYS.manifest) =>
  (JSON.parse(store.values.get(key)!) as Manifest).chunks.map((chunk) => chunk.key);
const storedChunks = (store: MemoryStore) => [...store.values.keys()].filter((key) => key.startsWith(KEYS.chunkPrefix));
const sorted = (spots: Iterable<{ id: string }>) => [...spots].sort((a, b) => a.id.localeCompare(b.id));

async function saved(spots = testSpots(12), chunkBytes: number | undefined = SMALL_CHUNK) {
  const source = new CatalogueSource(spots);
  source.crowds = [['spot-1', 12, 100, 0, 1]];
  const store = new MemoryStore();
  const archive = new CatalogueArchive(store, chunkBytes);
  const snapshot = pull(source);
  await archive.save(snapshot);
  return { source, store, archive, snapshot };
}

describe('applying a reply', () => {
  it('keeps the identity of whatever did not change, also in a whole catalogue', () => {
    const source = new CatalogueSource(testSpots(3));
    source.crowds = [['spot-0', 5, 100, 0, 1]];
    const first = pull(source);
    source.epoch = 'restored';
    source.crowds = [...structuredClone(source.crowds), ['spot-1', 9, 100, 0, 1]];
    const second = pull(source, first);
    expect(second.spots).toBe(first.spots);
    expect(second.crowds.get('spot-0')).toBe(first.crowds.get('spot-0'));

    source.put(testSpot(1, { depthM: 5 }));
    const third = pull(source, second);
    expect(third.spots.map((spot, i) => spot === first.spots[i])).toEqual([true, false, true]);
    expect(third.crowds).toBe(second.crowds);
  });

  it("skips a newer release's kind of spot, and keeps the rest", () => {
    const source = new CatalogueSource(testSpots(3));
    const known = pull(source);
    source.put(testSpot(0));
    source.put(testSpot(3));
    const reply = source.reply({ epoch: source.epoch, since: known.cursor!.revision });
    reply.rows[0] = reply.rows[0]!.map((cell, column) => (column === 5 ? 9 : cell));
    expect(applyReply(known, reply, 2).spots.map(({ id }) => id)).toEqual(['spot-1', 'spot-2', 'spot-3']);
  });

  it('patches the crowds, and asks for them all after a patch that does not fit', () => {
    const source = new CatalogueSource(testSpots(3));
    source.crowds = [['spot-0', 5, 100, 0, 1]];
    const known = pull(source);
    const patched = (place: number) => {
      const crowdPatch = { columns: [[[place], [7]]], gone: [], added: [] };
      return applyReply(known, readReply({ ...source.reply(), crowds: undefined, crowdTag: 'new', crowdPatch }), 2);
    };
    expect(patched(0)).toMatchObject({ crowdTag: 'new', crowds: new Map([['spot-0', ['spot-0', 7, 100, 0, 1]]]) });
    expect(patched(1)).toMatchObject({ crowdTag: null, crowds: known.crowds });
  });

  it.each<[string, object]>([
    ['rows that are no list', { rows: null }],
    ['a short row', { rows: [['id', 'name', 35, 127, '', 0, 8]] }],
    ['a malformed crowd', { crowds: [['spot-0', 'many']] }],
    ['changes from another history', { full: false, epoch: 'other' }],
    ['changes from the past', { full: false, revision: 1 }],
  ])('refuses %s', (_, fault) => {
    const source = new CatalogueSource(testSpots(3));
    expect(() => applyReply(pull(source), readReply({ ...source.reply(), ...fault }), 2)).toThrow();
  });
});

describe('the saved catalogue', () => {
  it('holds 20,000 spots in small entries, and writes little for little change', async () => {
    const source = new CatalogueSource(testSpots(20_000, { hazards: '급류 주의'.repeat(10) }));
    for (let n = 0; n < 1000; n++) source.put(testSpot(n, { description: '물🌊"'.repeat(250) }));
    const store = new MemoryStore();
    let snapshot = pull(source);
    await new CatalogueArchive(store).save(snapshot);
    expect(Math.max(...[...store.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(200_000);

    const archive = new CatalogueArchive(store);
    snapshot = (await archive.load())!;
    expect(JSON.stringify(snapshot.spots) === JSON.stringify([...source.spots.values()])).toBe(true);
    const bytesToSync = async () => {
      store.bytesWritten = 0;
      await archive.save((snapshot = pull(source, snapshot, snapshot.syncedAt! + 1)));
      return store.bytesWritten;
    };
    expect(await bytesToSync()).toBeLessThan(100);
    expect((await reopen(store))!.syncedAt).toBe(2);
    source.put(testSpot(9000, { depthM: 4 }));
    expect(await bytesToSync()).toBeLessThan(200_000);
    source.remove('spot-5');
    expect(await bytesToSync()).toBeLessThan(200_000);
  });

  it('adds new spots to the last chunk', async () => {
    let { source, store, archive, snapshot } = await saved(testSpots(1), 100_000);
    for (let n = 1; n < 20; n++) {
      source.put(testSpot(n));
      await archive.save((snapshot = pull(source, snapshot)));
    }
    expect(chunksOf(store)).toHaveLength(1);
  });

  const DAMAGE: [string, (text: string) => string | undefined][] = [
    ['missing', () => undefined],
    ['cut short', (text) => text.slice(0, -9)],
    ['of the wrong shape', () => '[[1,2,3]]'],
    ['of a newer format', () => '{"format":2,"cursor":null,"syncedAt":1,"chunks":[]}'],
  ];
  describe.each(DAMAGE)('with an entry that is %s', (_, spoil) => {
    const damage = ({ values }: MemoryStore, key: string) => {
      const text = spoil(values.get(key)!);
      if (text === undefined) values.delete(key);
      else values.set(key, text);
    };

    it.each([KEYS.manifest, KEYS.fallback, KEYS.confirmed, KEYS.crowds])('keeps every spot for %s', async (key) => {
      const { store, snapshot } = await saved();
      damage(store, key);
      expect(await reopen(store)).toMatchObject({ spots: snapshot.spots, cursor: snapshot.cursor });
    });

    it('goes back one revision for a new chunk', async () => {
      const { source, store, archive, snapshot } = await saved();
      source.put(testSpot(0, { depthM: 2 }));
      await archive.save(pull(source, snapshot));
      damage(store, chunksOf(store)[0]!);
      expect(await reopen(store)).toEqual(snapshot);
    });

    it('shows the other chunks for an old one, and mends it with the next sync', async () => {
      const { source, store, snapshot } = await saved();
      const lost = JSON.parse(store.values.get(chunksOf(store)[0]!)!).length;
      damage(store, chunksOf(store)[0]!);
      const archive = new CatalogueArchive(store);
      const remains = (await archive.load())!;
      expect(remains).toMatchObject({ cursor: null, incomplete: true, spots: snapshot.spots.slice(lost) });
      await archive.save(pull(source, remains));
      expect(await reopen(store)).toEqual(snapshot);
    });
  });

  it("leaves a newer release's entries alone", async () => {
    const { source, store, archive, snapshot } = await saved();
    store.values.set('catalogue.2.chunk.a', '[]');
    source.remove('spot-0');
    await archive.save(pull(source, snapshot));
    expect(store.values.get('catalogue.2.chunk.a')).toBe('[]');
  });

  it('is a whole revision after any changes, syncs from two tabs, and interruptions', async () => {
    const n = fc.nat(15);
    const step = fc.oneof(
      fc.record({ put: n, description: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80 }) }),
      fc.record({ remove: n }),
      fc.record({ epoch: fc.uuid() }),
      fc.record({ tab: fc.nat(1), stopAfter: fc.oneof(fc.nat(8), fc.constant(Infinity)), restart: fc.boolean() }),
    );
    const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const { source, store, snapshot } = await saved();
      const openTab = async () => {
        const archive = new CatalogueArchive(store, SMALL_CHUNK);
        return { archive, known: (await archive.load())! };
      };
      const content = ({ cursor, spots }: Snapshot) => ({ cursor, spots });
      const tabs = [await openTab(), await openTab()];
      let onDevice = content(snapshot);

      for (const next of [...steps, { tab: 0, stopAfter: Infinity, restart: true }]) {
        if ('put' in next) source.put(testSpot(next.put, { description: next.description }));
        else if ('remove' in next) source.remove(`spot-${next.remove}`);
        else if ('epoch' in next) source.epoch = `${next.epoch}-${++source.revision}`;
        else {
          const tab = tabs[next.tab]!;
          tab.known = pull(source, tab.known);
          expect(sorted(tab.known.spots)).toEqual(sorted(source.spots.values()));
          store.changesLeft = next.stopAfter;
          const [outcome] = await Promise.allSettled([tab.archive.save(tab.known)]);
          const found = content((await reopen(store))!);
          if (outcome.status === 'fulfilled') {
            expect(sorted(found.spots)).toEqual(sorted(source.spots.values()));
            const used = new Set([...chunksOf(store), ...chunksOf(store, KEYS.fallback)]);
            expect(new Set(storedChunks(store))).toEqual(used);
          } else expect([onDevice, content(tab.known)]).toContainEqual(found);
          onDevice = found;
          if (next.restart) tabs[next.tab] = await openTab();
        }
      }
    });
    await fc.assert(property, { seed: 20270106, numRuns: 150 });
  });
});
