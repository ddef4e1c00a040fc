import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { REFUSALS, ROWS, type Canned, type Query, type Row } from './agencyReplies';

/** Holds the three characters that break when a key is encoded twice or not at all. */
export const AGENCY_KEY = 'standIn+key/0123==';

export interface AgencyCall {
  /** `getVilageFcst` for KMA; the path's first part, such as `twRecent`, for KHOA. */
  operation: string;
  query: Query;
}

/** An operation's name or a test of the call. Left out, it means every call. */
type Calls = string | ((call: AgencyCall) => boolean);
type Switch = {
  calls?: Calls;
  answer?: (isKma: boolean) => Canned;
  edit?: (rows: Row[]) => Row[];
  held?: Promise<void>;
};

export type Agencies = Awaited<ReturnType<typeof startAgencies>>;

const envelope = (isKma: boolean, resultCode: string, body?: object): Canned => {
  const reply = { header: { resultCode, resultMsg: resultCode === '00' ? 'NORMAL_SERVICE' : 'ERROR' }, body };
  return { status: 200, type: 'application/json', text: JSON.stringify(isKma ? { response: reply } : reply) };
};

function pageOf(rows: Row[], query: Query, isKma: boolean): Canned {
  const [pageNo, numOfRows] = [Number(query.pageNo ?? 1), Number(query.numOfRows ?? 10)];
  if (!isKma && numOfRows > 300) return envelope(isKma, '10');
  if (rows.length === 0) return envelope(isKma, '03');
  const item = rows.slice((pageNo - 1) * numOfRows, pageNo * numOfRows);
  return envelope(isKma, '00', { items: item.length ? { item } : '', pageNo, numOfRows, totalCount: rows.length });
}

/**
 * A stand-in for the data.go.kr gateway on a loopback port, written from the agencies' guides. Every value is synthetic.
 * Pass `env` to the server under test, and `now` when that server's clock is set.
 */
export async function startAgencies({ now = Date.now } = {}) {
  const calls: AgencyCall[] = [];
  let switches: Switch[] = [];

  async function answerTo(url: URL): Promise<Canned> {
    const [, agency, service = '', name = ''] = url.pathname.split('/');
    const isKma = agency === '1360000';
    const { serviceKey, ...query } = Object.fromEntries(url.searchParams);
    const call = { operation: isKma ? name : service, query };
    calls.push(call);

    const on = switches.filter(({ calls }) =>
      typeof calls === 'function' ? calls(call) : calls === undefined || calls === call.operation,
    );
    await Promise.all(on.map(({ held }) => held));
    const forced = on.findLast(({ answer }) => answer)?.answer?.(isKma);
    if (forced) return forced;
    if (serviceKey !== AGENCY_KEY) return REFUSALS.gatewayXml('30');
    const rowsFor = ROWS[url.pathname];
    if (!rowsFor) return REFUSALS.gatewayJson('12');
    if (isKma ? query.dataType !== 'JSON' : query.type !== 'json')
      return { status: 200, type: 'text/xml', text: '<response></response>' };
    const rows = on.reduce((rows, { edit }) => edit?.(rows) ?? rows, rowsFor(query, now()));
    return pageOf(rows, query, isKma);
  }

  const server = createServer(async (request, response) => {
    const { status, type, text } = await answerTo(new URL(request.url!, 'http://127.0.0.1'));
    response.writeHead(status, { 'content-type': type }).end(text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    env: { DATA_GO_KR_KEY: AGENCY_KEY, DATA_GO_KR_URL: `http://127.0.0.1:${port}` },
    calls,
    callsTo: (operation: string) => calls.filter((call) => call.operation === operation).map(({ query }) => query),

    /** Answers with an agency's own error code, such as `03` for no data. */
    failWith: (code: string, calls?: Calls) => void switches.push({ calls, answer: (isKma) => envelope(isKma, code) }),
    /** Answers with exactly this, such as one of `REFUSALS`. */
    answer: (canned: Canned, calls?: Calls) => void switches.push({ calls, answer: () => canned }),
    editRows: (edit: (rows: Row[]) => Row[], calls?: Calls) => void switches.push({ calls, edit }),
    /** Gives no answer until the function that it returns is called. */
    hang(calls?: Calls) {
      let release!: () => void;
      switches.push({ calls, held: new Promise((resolve) => (release = resolve)) });
      return release;
    },
    clear: () => void (switches = []),

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
