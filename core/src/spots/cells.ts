import { z } from 'zod';

/** How one kind of value is written in a catalogue row, and read back. */
export interface Cell<T> {
  /** The value, as a reply gives it. */
  value: z.ZodType<T, T>;
  /** What `write` gives, described for the OpenAPI document. */
  written: z.ZodType;
  write(value: T): unknown;
  /**
   * Gets undefined where an older row has no such column. Gives undefined for a code that only a newer release knows,
   * and throws on anything that `write` could not have given.
   */
  read(written: unknown): T | undefined;
}

// Checked by hand, because `read` runs for every cell at start-up, where a schema costs too much without a JIT.
function malformed(): never {
  throw new TypeError('Not a catalogue row');
}

const same = <T>(value: T): T => value;

export const TEXT: Cell<string> = {
  value: z.string(),
  written: z.string(),
  write: same,
  read: (written) => (typeof written === 'string' ? written : malformed()),
};

export const NUMBER: Cell<number> = {
  value: z.number(),
  written: z.number(),
  write: same,
  read: (written) => (typeof written === 'number' ? written : malformed()),
};

export const OPTIONAL_TEXT: Cell<string | null> = {
  value: z.string().nullable(),
  written: z.string().describe('empty when unknown'),
  write: (value) => value ?? '',
  read: (written = '') => (typeof written === 'string' ? written || null : malformed()),
};

export const OPTIONAL_NUMBER: Cell<number | null> = {
  value: z.number().nullable(),
  written: z.number().nullable(),
  write: same,
  read: (written = null) => (written === null || typeof written === 'number' ? written : malformed()),
};

export const FLAG: Cell<boolean> = {
  value: z.boolean(),
  written: z.literal([0, 1]),
  write: Number,
  read: (written) => written === 1,
};

const NO_TEXTS: readonly string[] = [];

export const TEXT_LIST: Cell<readonly string[]> = {
  value: z.array(z.string()).readonly(),
  written: z.array(z.string()),
  write: same,
  read: (written = NO_TEXTS) => (Array.isArray(written) ? (written.length > 0 ? written : NO_TEXTS) : malformed()),
};

/** One of `codes`. A code that this release does not know reads as `otherwise`. */
export function oneOf<const T extends string>(codes: readonly T[], otherwise?: NoInfer<T>): Cell<T> {
  return {
    value: z.literal(codes),
    written: z.number().describe(`an index into ${codes.join(', ')}`),
    write: (value) => codes.indexOf(value),
    read: (written) => codes[written as number] ?? otherwise,
  };
}

export function oneOrNoneOf<const T extends string>(codes: readonly T[]): Cell<T | null> {
  return {
    value: z.literal(codes).nullable(),
    written: z.number().describe(`an index into ${codes.join(', ')}, or -1 when unknown`),
    write: (value) => (value === null ? -1 : codes.indexOf(value)),
    read: (written) => codes[written as number] ?? null,
  };
}

export interface BitsCell<T> extends Cell<readonly T[]> {
  write(value: readonly T[]): number;
  /** Spots with the same codes share one array. Bits that this release does not know are left out. */
  read(written: unknown): readonly T[];
}

/** Any of `codes`, as one bit each. */
export function someOf<const T extends string>(codes: readonly T[]): BitsCell<T> {
  const all = (1 << codes.length) - 1;
  const byBits = Array.from({ length: all + 1 }, (_, bits) => codes.filter((_code, i) => (bits & (1 << i)) !== 0));
  const bitOf = Object.fromEntries(codes.map((code, i) => [code, 1 << i])) as Record<T, number>;
  return {
    value: z.array(z.literal(codes)).readonly(),
    written: z.number().describe(`one bit each, from the lowest, for ${codes.join(', ')}`),
    write(value) {
      let bits = 0;
      for (let i = 0; i < value.length; i++) bits |= bitOf[value[i]!];
      return bits;
    },
    read: (written = 0) => (typeof written === 'number' ? byBits[written & all]! : malformed()),
  };
}
