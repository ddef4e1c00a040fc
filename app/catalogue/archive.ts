import { ROW_FORMAT } from '@waterspot/core/spots/rows';
import type { Spot } from '@waterspot/core/spots/spot';

import { MAX_ENTRY_BYTES, parseSaved, type ValueStore } from '../utils/storage/valueStore';
import { CHUNK_BYTES, planChunks, type Chunk } from './chunks';
import {
  CATALOGUE_FORMAT,
  CATALOGUE_KEYS as KEYS,
  confirmedSchema,
  crowdsSchema,
  manifestSchema,
  type Manifest,
} from './records';
import { readRows } from './rows';
import { applyCrowds, sameCursor, type Snapshot } from './snapshot';

interface Edition {
  manifest: Manifest;
  /** The manifest's chunks that could be read. */
  chunks: Chunk[];
  spots: readonly Spot[];
}

const isWhole = ({ manifest, chunks }: Edition): boolean => chunks.length === manifest.chunks.length;
/** Rows that another release saved may lack columns, codes and kinds of spot that this one can show. */
const isCurrent = ({ manifest }: Edition): boolean => manifest.rowFormat === ROW_FORMAT;
const parseManifest = (text?: string | null): Manifest | undefined => manifestSchema.safeParse(parseSaved(text)).data;

/**
 * The catalogue on the device. A save writes new chunks beside the old ones and then switches one manifest, so
 * stopping at any point leaves a whole revision. Calls on one archive must not overlap.
 */
export class CatalogueArchive {
  private edition: Edition | null = null;
  private savedCrowdTag: string | null = null;

  constructor(
    private readonly store: ValueStore,
    private readonly chunkBytes = CHUNK_BYTES,
  ) {}

  /** The newest whole revision, or else what is left of one. Null if nothing is left. */
  load(): Promise<Snapshot | null> {
    return this.store.exclusive(async () => {
      const [manifest, fallback, confirmedText, crowdsText] = await this.store.read([
        KEYS.manifest,
        KEYS.fallback,
        KEYS.confirmed,
        KEYS.crowds,
      ]);
      const edition = await this.readBest([manifest, fallback]);
      if (edition === null) return null;
      const confirmed = confirmedSchema.safeParse(parseSaved(confirmedText)).data;
      const crowds = crowdsSchema.safeParse(parseSaved(crowdsText)).data;
      this.edition = edition;
      this.savedCrowdTag = crowds?.tag ?? null;
      const { cursor, syncedAt } = edition.manifest;
      return {
        cursor: isWhole(edition) && isCurrent(edition) ? cursor : null,
        spots: edition.spots,
        incomplete: !isWhole(edition),
        crowdTag: this.savedCrowdTag,
        crowds: applyCrowds(new Map(), crowds?.crowds ?? []),
        syncedAt: confirmed && sameCursor(confirmed.cursor, cursor) ? confirmed.syncedAt : syncedAt,
      };
    });
  }

  /** Writes what differs from the stored copy. After a failure, the next save makes up for it. */
  save(snapshot: Snapshot): Promise<void> {
    return this.store.exclusive(async () => {
      const { cursor, syncedAt } = snapshot;
      const present = new Set(await this.store.keys());
      try {
        await this.saveSpots(snapshot, present);
      } finally {
        await this.removeOrphans();
      }
      await this.store.write(KEYS.confirmed, JSON.stringify({ cursor, syncedAt }));
      await this.saveCrowds(snapshot);
    });
  }

  private async readBest(manifests: (string | null | undefined)[]): Promise<Edition | null> {
    let remains: Edition | null = null;
    for (const text of manifests) {
      const manifest = parseManifest(text);
      if (manifest === undefined) continue;
      const edition = await this.readEdition(manifest);
      if (isWhole(edition)) return edition;
      if (edition.spots.length > 0) remains ??= edition;
    }
    return remains;
  }

  private async readEdition(manifest: Manifest): Promise<Edition> {
    const texts = manifest.chunks.length > 0 ? await this.store.read(manifest.chunks.map(({ key }) => key)) : [];
    const chunks = manifest.chunks.flatMap(({ key, count }, i) => {
      const spots = readRows(parseSaved(texts[i]))?.spots;
      return spots?.length === count ? [{ key, spots }] : [];
    });
    return { manifest, chunks, spots: chunks.flatMap((chunk) => chunk.spots) };
  }

  private async saveSpots({ spots, cursor, syncedAt }: Snapshot, present: ReadonlySet<string>): Promise<void> {
    const last = this.edition;
    // Another tab may have cleaned up chunks that this one wrote.
    const stored = last?.chunks.filter(({ key }) => present.has(key)) ?? [];
    const intact = last && isWhole({ ...last, chunks: stored }) ? last : null;
    if (intact?.spots === spots && isCurrent(intact) && sameCursor(intact.manifest.cursor, cursor)) return;

    const keyPrefix = `${KEYS.chunkPrefix}${Math.random().toString(36).slice(2)}.`;
    const { chunks, writes } = planChunks(spots, stored, keyPrefix, this.chunkBytes);
    const manifest: Manifest = {
      format: CATALOGUE_FORMAT,
      rowFormat: ROW_FORMAT,
      cursor,
      syncedAt,
      chunks: chunks.map((chunk) => ({ key: chunk.key, count: chunk.spots.length })),
    };
    for (const [key, json] of writes) await this.store.write(key, json);
    await this.store.write(KEYS.fallback, JSON.stringify(intact?.manifest ?? manifest));
    await this.store.write(KEYS.manifest, JSON.stringify(manifest));
    this.edition = { manifest, chunks, spots };
  }

  private async saveCrowds({ crowdTag, crowds }: Snapshot): Promise<void> {
    if (crowdTag === this.savedCrowdTag) return;
    // Crowds are ASCII. At the stated limit they fit even when every spot has one; beyond it they are fetched again.
    const json = JSON.stringify({ tag: crowdTag, crowds: [...crowds.values()] });
    await (json.length <= MAX_ENTRY_BYTES ? this.store.write(KEYS.crowds, json) : this.store.remove([KEYS.crowds]));
    this.savedCrowdTag = crowdTag;
  }

  private async removeOrphans(): Promise<void> {
    const manifests = await this.store.read([KEYS.manifest, KEYS.fallback]);
    const used = new Set(manifests.flatMap((text) => parseManifest(text)?.chunks.map(({ key }) => key) ?? []));
    const orphans = (await this.store.keys()).filter((key) => key.startsWith(KEYS.chunkPrefix) && !used.has(key));
    if (orphans.length > 0) await this.store.remove(orphans);
  }
}
