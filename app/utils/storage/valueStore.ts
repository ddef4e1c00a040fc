/** Text values by key. Each write is all or nothing. */
export interface ValueStore {
  /** The values in the order of `keys`, with null for a missing one. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Runs `work` while no other copy of the app, such as a second browser tab, is in such a section. */
  exclusive<T>(work: () => Promise<T>): Promise<T>;
}

/** Android cannot read back an entry of about 2 MB, although it writes one without complaint. */
export const MAX_ENTRY_BYTES = 1_500_000;

/** UTF-8 takes at most three bytes for each UTF-16 unit, and counting them exactly is slow without a JIT. */
export function bytesAtMost(text: string): number {
  return text.length * 3;
}

/** Undefined for a value that is missing or is no longer JSON. */
export function parseSaved(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
