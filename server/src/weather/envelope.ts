import { z } from 'zod';

/**
 * A call that gave no data. `reason` is a result code or a word of our own, and never the gateway's text, which may
 * repeat the address and so the key.
 */
export class FeedFailure extends Error {
  constructor(readonly reason: string) {
    super(reason);
  }
}

export const RESULT = { noData: '03', denied: '20', quotaSpent: '22', tooFast: '23' } as const;

export type Row = Record<string, unknown>;

const row = z.record(z.string(), z.unknown());
const replySchema = z.object({
  header: z.object({ resultCode: z.coerce.string().regex(/^\d{1,2}$/) }),
  body: z
    .object({
      items: z.union([z.literal(''), z.object({ item: z.union([z.array(row), row]).optional() })]).nullish(),
      totalCount: z.coerce.number().optional(),
    })
    .nullish(),
});
/** KMA wraps its reply, and KHOA does not. */
const envelopeSchema = z.union([
  z.object({ response: replySchema }).transform(({ response }) => response),
  replySchema,
]);

/** The gateway's own refusal, which is XML or JSON whatever was asked for. */
const GATEWAY_CODE = /returnReasonCode\W+(\d{1,2})\b/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function reasonFor(status: number, text: string): string {
  const code = GATEWAY_CODE.exec(text)?.[1];
  if (code !== undefined) return code.padStart(2, '0');
  if (status === 429) return /quota/i.test(text) ? RESULT.quotaSpent : RESULT.tooFast;
  if (status === 401 || status === 403) return RESULT.denied;
  return `unreadable reply with HTTP ${status}`;
}

/** One page of rows. Neither the status nor the content type tells success from failure, so the text decides. */
export function readEnvelope(status: number, text: string): { rows: Row[]; total: number } {
  const { data } = envelopeSchema.safeParse(parseJson(text));
  if (data === undefined) throw new FeedFailure(reasonFor(status, text));
  const code = data.header.resultCode.padStart(2, '0');
  if (code === RESULT.noData) return { rows: [], total: 0 };
  if (code !== '00') throw new FeedFailure(code);
  const rows = [(data.body?.items || undefined)?.item ?? []].flat();
  return { rows, total: data.body?.totalCount ?? rows.length };
}
