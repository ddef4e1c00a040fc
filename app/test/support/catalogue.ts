import type { CatalogueReply } from '@waterspot/core/spots/catalogue';
import { fromRow, toRow } from '@waterspot/core/spots/rows';
import type { Crowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';

import type { ValueStore } from '@/utils/storage/valueStore';

export function testSpot(n: number, facts: Partial<Spot> = {}): Spot {
  const row = [`spot-${n}`, `시험 계곡 ${n}`, 35 + (n % 200) / 100, 127 + (n % 150) / 100, '', 0, 8];
  return { ...fromRow([...row, '', null, 0, '', '', '', -1, 0, 0, 0, []])!, ...facts };
}

export const testSpots = (count: number, facts?: Partial<Spot>) =>
  Array.from({ length: count }, (_, n) => testSpot(n, facts));

/** The server's side of `GET /catalogue`, in memory. */
export class CatalogueSource {
  epoch = 'first';
  revision = 0;
  crowds: Crowd[] = [];
  readonly spots = new Map<string, Spot>();
  private readonly changedAt = new Map<string, number>();

  constructor(spots: Spot[] = []) {
    spots.forEach((spot) => this.put(spot));
  }

  put(spot: Spot) {
    this.spots.set(spot.id, spot);
    this.changedAt.set(spot.id, ++this.revision);
  }

  remove(id: string) {
    this.spots.delete(id);
    this.changedAt.set(id, ++this.revision);
  }

  reply(asked: { epoch?: string; since?: number; crowdTag?: string | null } = {}): CatalogueReply {
    const full = asked.epoch !== this.epoch;
    const changed = (id: string) => full || this.changedAt.get(id)! > asked.since!;
    const crowdTag = this.crowds.join();
    return {
      epoch: this.epoch,
      revision: this.revision,
      full,
      rows: [...this.spots.values()].filter(({ id }) => changed(id)).map(toRow),
      removed: full ? [] : [...this.changedAt.keys()].filter((id) => changed(id) && !this.spots.has(id)),
      crowdTag,
      ...(crowdTag !== asked.crowdTag && { crowds: this.crowds }),
    };
  }
}

/** A device's storage that can be made to stop working after a number of changes. */
export class MemoryStore implements ValueStore {
  changesLeft = Infinity;
  bytesWritten = 0;
  readonly values = new Map<string, string>();

  private change() {
    if (this.changesLeft-- <= 0) throw new Error('The storage stopped');
  }

  read = async (keys: readonly string[]) => keys.map((key) => this.values.get(key) ?? null);
  keys = async () => [...this.values.keys()];
  exclusive = <T>(work: () => Promise<T>) => work();

  async write(key: string, value: string) {
    this.change();
    this.bytesWritten += Buffer.byteLength(value);
    this.values.set(key, value);
  }

  async remove(keys: readonly string[]) {
    for (const key of keys) {
      this.change();
      this.values.delete(key);
    }
  }
}
