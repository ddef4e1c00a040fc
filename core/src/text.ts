import { z } from 'zod';

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text as people type it: trimmed and composed (NFC), then measured. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

/** Text that may be left out. Missing, null and blank all become null. */
export function optionalText(max: number): z.ZodType<string | null, string | null | undefined> {
  return text(0, max)
    .nullable()
    .default(null)
    .overwrite((value) => value || null);
}
