import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';
import { create } from 'zustand';

import { fetchCatalogueChanges } from './download';
import { ApiFailure } from '@/api/http';
import { CatalogueArchive } from './archive';
import { applyReply, applySpots, NOTHING_SYNCED, readReply, type Snapshot } from './snapshot';
import { restoreZones, syncZones } from './zones';
import { largeValues, warnOfStorage } from '@/utils/storage/storage';

export interface CatalogueState {
  spots: readonly Spot[];
  crowds: ReadonlyMap<string, Crowd>;
  /** `failed` means that nothing is saved and the server did not answer. */
  status: 'loading' | 'ready' | 'failed';
  /** When the last sync succeeded. */
  savedAt: number | null;
  /** Whether the last sync failed. */
  stale: boolean;
  /** Whether damage to the saved copy has cost some spots, until the next sync. */
  incomplete: boolean;
}

export const useCatalogue = create<CatalogueState>()(() => ({
  spots: NOTHING_SYNCED.spots,
  crowds: NOTHING_SYNCED.crowds,
  status: 'loading',
  savedAt: null,
  stale: false,
  incomplete: false,
}));

const archive = new CatalogueArchive(largeValues);
let synced = NOTHING_SYNCED;
/** The member's own writes that no sync has covered yet. They stay out of `synced`, which is the server's word alone. */
let unconfirmed: Spot[] = [];
let restoring: Promise<void> | undefined;
let running: Promise<void> | undefined;
let queued: Promise<void> | undefined;

function show(snapshot: Snapshot): void {
  synced = snapshot;
  useCatalogue.setState({
    spots: applySpots(snapshot.spots, unconfirmed, [], false),
    crowds: snapshot.crowds,
    status: 'ready',
    savedAt: snapshot.syncedAt,
    stale: false,
    incomplete: snapshot.incomplete,
  });
}

async function restore(): Promise<void> {
  const saved = await archive.load().catch(warnOfStorage);
  if (saved) show(saved);
  await restoreZones();
}

function noteFailure(error: unknown): void {
  if (!(error instanceof ApiFailure)) console.warn('The catalogue reply was not usable', error);
  useCatalogue.setState(({ status }) => ({ status: status === 'ready' ? status : 'failed', stale: true }));
}

async function syncOnce(): Promise<void> {
  await (restoring ??= restore());
  const covered = unconfirmed;
  const reply = readReply(await fetchCatalogueChanges(synced));
  const snapshot = applyReply(synced, reply, Date.now());
  unconfirmed = unconfirmed.filter((spot) => !covered.includes(spot));
  show(snapshot);
  await archive.save(synced).catch(warnOfStorage);
  await syncZones(reply.zonesTag);
}

/** Never rejects. A call during a sync is answered by one more sync after it, so a caller sees its own write. */
export function syncCatalogue(): Promise<void> {
  if (running === undefined)
    return (running = syncOnce()
      .catch(noteFailure)
      .finally(() => (running = undefined)));
  return (queued ??= running.then(() => {
    queued = undefined;
    return syncCatalogue();
  }));
}

/** Syncs unless a sync is already under way. The first one shows the saved copy before it asks the network. */
export function openCatalogue(): Promise<void> {
  return running ?? syncCatalogue();
}

/** Shows a spot that the server has just accepted, without waiting for the next sync. */
export function showSpotNow(spot: Spot): void {
  unconfirmed = [...unconfirmed, spot];
  useCatalogue.setState(({ spots }) => ({ spots: applySpots(spots, [spot], [], false), status: 'ready' }));
}

const indexes = new WeakMap<readonly Spot[], Map<string, Spot>>();

function findSpot(spots: readonly Spot[], id: string): Spot | undefined {
  let index = indexes.get(spots);
  if (index === undefined) indexes.set(spots, (index = new Map(spots.map((spot) => [spot.id, spot]))));
  return index.get(id);
}

export function useSpot(id: string | null | undefined): Spot | undefined {
  return useCatalogue(({ spots }) => (id ? findSpot(spots, id) : undefined));
}
