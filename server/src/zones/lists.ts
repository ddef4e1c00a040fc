import { join } from 'node:path';
import { ZONE_LIMITS, type DangerZone, type ZoneList } from '@waterspot/core/zones/zones';
import type { Db } from '../db/tables';
import { OperatorError } from '../errors';
import { contentTag } from '../ids';
import { PACKAGE_ROOT } from '../paths';
import { oncePer, type Snapshot } from '../spots/catalogue';
import { writeSpots, type SpotStore } from '../spots/writeSpots';
import { readZoneFile } from './readZoneFile';

let shipped: Promise<DangerZone[]> | undefined;

export const yearOf = (zones: readonly DangerZone[]): number => Math.max(...zones.map(({ year }) => year));

export function byPublisher(zones: readonly DangerZone[]): Map<string, DangerZone[]> {
  const sources = new Set(zones.map(({ source }) => source));
  return new Map([...sources].map((source) => [source, zones.filter((zone) => zone.source === source)]));
}

const shippedLists = async () =>
  byPublisher(await (shipped ??= readZoneFile(join(PACKAGE_ROOT, 'data/danger-zones.csv'))));

/** For each publisher, the operator's list, unless this release ships one of a later year. */
export async function zonesInForce(db: Db): Promise<DangerZone[]> {
  const lists = await shippedLists();
  for (const row of await db.selectFrom('zoneLists').selectAll().orderBy('source').execute()) {
    const loaded = JSON.parse(row.zones) as DangerZone[];
    if (yearOf(loaded) >= yearOf(lists.get(row.source) ?? [])) lists.set(row.source, loaded);
  }
  return [...lists.values()].flat();
}

/** Replaces the lists of the publishers that `zones` names, and gives all the zones then in force. */
export async function loadZones(store: SpotStore, zones: readonly DangerZone[]): Promise<DangerZone[]> {
  const own = await shippedLists();
  // Taking a catalogue revision is what tells running servers, and through them phones.
  return writeSpots(store, async ({ trx }) => {
    for (const [source, list] of byPublisher(zones)) {
      const ownYear = yearOf(own.get(source) ?? []);
      if (yearOf(list) < ownYear) {
        throw new OperatorError(
          `The file's ${source} list is of ${yearOf(list)}, and this release has that of ${ownYear}. Nothing was loaded.`,
        );
      }
      const row = { tag: contentTag(list), zones: JSON.stringify(list) };
      await trx
        .insertInto('zoneLists')
        .values({ source, ...row })
        .onConflict((conflict) => conflict.column('source').doUpdateSet(row))
        .execute();
    }
    const all = await zonesInForce(trx);
    if (all.length > ZONE_LIMITS.count) {
      throw new OperatorError(
        `That makes ${all.length} zones, and at most ${ZONE_LIMITS.count} fit. Nothing was loaded.`,
      );
    }
    return all;
  });
}

const knownOf = oncePer((_: SpotStore): { snapshot?: Snapshot; loaded?: string; list?: ZoneList } => ({}));

/** Each poll calls it, so it answers from memory, and with the same object for as long as no list changes. */
export async function currentZones(store: SpotStore): Promise<ZoneList> {
  const snapshot = await store.catalogue.read();
  const known = knownOf(store);
  if (known.list && known.snapshot === snapshot) return known.list;

  const loaded = contentTag(await store.db.selectFrom('zoneLists').select('tag').orderBy('source').execute());
  let { list } = known;
  if (list === undefined || known.loaded !== loaded) {
    const zones = await zonesInForce(store.db);
    list = { zones, tag: contentTag(zones) };
  }
  Object.assign(known, { snapshot, loaded, list });
  return list;
}
