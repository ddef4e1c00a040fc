import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@waterspot/core/seoulTime';
import { MINUTE_MS } from '@waterspot/core/spots/crowd';
import type { Context } from '../context';
import { awaitTurn, pauseCalls, spendCall } from './allowance';
import { FeedFailure, readEnvelope, RESULT, type Row } from './envelope';

type Params = Record<string, string | number>;
type Page = ReturnType<typeof readEnvelope>;

/** The calls of one refresh. An operation is its path under the gateway. No data is an empty list. */
export interface Gateway {
  firstPage: (operation: string, params: Params) => Promise<Row[]>;
  allPages: (operation: string, params: Params) => Promise<Row[]>;
}

export const CALLS_PAUSED = 'paused';

/** Retired, denied, suspended, unregistered, expired, wrong address, unsigned: no other place would fare better. */
const NEEDS_OPERATOR = new Set(['12', RESULT.denied, '21', '30', '31', '32', '33']);
const WORTH_ONE_RETRY = new Set(['01', '02', '04', '99', RESULT.tooFast]);
const REFUSED_PAUSE_MS = 10 * MINUTE_MS;
const RETRY_WAIT_MS = 1000;
const MAX_PAGES = 5;

export function openGateway(context: Context, serviceKey: string, signal: AbortSignal): Gateway {
  const { settings, now, log } = context;

  async function send(operation: string, params: Params): Promise<Page> {
    const query = new URLSearchParams({ serviceKey });
    for (const [name, value] of Object.entries(params)) query.set(name, String(value));
    // The gateway blocks some clients' default names, and a redirect could carry the key elsewhere.
    const request: RequestInit = { signal, redirect: 'error', headers: { 'user-agent': 'water-spot-map' } };
    const [status, text] = await fetch(`${settings.DATA_GO_KR_URL}/${operation}?${query}`, request)
      .then(async (response) => [response.status, await response.text()] as const)
      .catch((error: { cause?: { code?: string } }) => {
        // The error's message may quote the address, key and all.
        throw new FeedFailure(error.cause?.code ?? 'unreachable');
      });
    return readEnvelope(status, text);
  }

  async function call(operation: string, params: Params, mayRetry = true): Promise<Page> {
    const calledAt = now();
    if (!(await spendCall(context, operation))) throw new FeedFailure(CALLS_PAUSED);
    await awaitTurn(context, signal);
    try {
      return await send(operation, params);
    } catch (error) {
      const code = error instanceof FeedFailure ? error.reason : '';
      if (mayRetry && WORTH_ONE_RETRY.has(code)) {
        await sleep(RETRY_WAIT_MS, undefined, { signal });
        return call(operation, params, false);
      }
      if (code === RESULT.quotaSpent) await pauseCalls(context, operation, calledAt, DAY_MS);
      if (NEEDS_OPERATOR.has(code)) {
        log.error({ operation, code }, 'data.go.kr refused: check DATA_GO_KR_KEY and that this data set is approved');
        await pauseCalls(context, operation, calledAt, REFUSED_PAUSE_MS);
      }
      throw error;
    }
  }

  return {
    firstPage: async (operation, params) => (await call(operation, { ...params, pageNo: 1 })).rows,
    async allPages(operation, params) {
      const rows: Row[] = [];
      for (let pageNo = 1; pageNo <= MAX_PAGES; pageNo++) {
        const page = await call(operation, { ...params, pageNo });
        if (page.rows.length === 0 && pageNo > 1) break;
        rows.push(...page.rows);
        if (rows.length >= page.total) return rows;
      }
      throw new FeedFailure('rows are missing');
    },
  };
}
