import { addDays, seoulClock, seoulMoment } from '@waterspot/core/seoulTime';

export type Query = Record<string, string | undefined>;
export type Row = Record<string, string | number | null | undefined>;
export interface Canned {
  status: number;
  type: string;
  text: string;
}

/** The gateway's four error shapes. The fifth is an agency's own result code. */
export const REFUSALS = {
  gatewayXml: (code: string): Canned => ({
    status: 200,
    type: 'text/xml',
    text: `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg><returnAuthMsg>ERROR</returnAuthMsg><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`,
  }),
  gatewayJson: (code: string): Canned => ({
    status: 403,
    type: 'application/json',
    text: JSON.stringify({ OpenAPI_ServiceResponse: { cmmMsgHeader: { errMsg: 'ERROR', returnReasonCode: code } } }),
  }),
  plainText: (status: number, text: string): Canned => ({ status, type: 'text/plain', text }),
  html: (): Canned => ({ status: 400, type: 'text/html', text: '<html><body><h1>Request Blocked</h1></body></html>' }),
};

const two = (value: number) => String(value).padStart(2, '0');
const dashed = (date = '') => `${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6, 8)}`;

function observed({ base_date: baseDate, base_time: baseTime, nx, ny }: Query): Row[] {
  const values = { PTY: '0', REH: '64', RN1: '0', T1H: '24.3', UUU: '1.2', VEC: '210', VVV: '2.1', WSD: '2.4' };
  const issue = { baseDate, baseTime, nx: Number(nx), ny: Number(ny) };
  return Object.entries(values).map(([category, obsrValue]) => ({ ...issue, category, obsrValue }));
}

/** Day N after the issue runs from 18+N to 27+N degrees. Day 1 has afternoon rain, and the coded last day strong wind. */
function shortRange({ base_date: baseDate, base_time: baseTime = '', nx, ny }: Query): Row[] {
  const issueHour = Number(baseTime.slice(0, 2));
  const lastDay = issueHour >= 17 ? 4 : 3;
  const rows: Row[] = [];
  for (let slot = issueHour + 1; slot <= (lastDay + 1) * 24; slot++) {
    const [day, hour] = [Math.floor(slot / 24), slot % 24];
    const coded = slot > lastDay * 24;
    if (coded && hour % 3 !== 0) continue;
    const wet = day === 1 && hour >= 13 && hour <= 16;
    const values = {
      ...{ TMP: '23', UUU: '1', VVV: '1', VEC: '200', WSD: coded ? '3' : '2.5', SKY: wet ? '4' : '1' },
      ...{ PTY: wet ? '1' : '0', POP: wet ? '70' : '10', WAV: '0', REH: '60' },
      ...(coded ? { PCP: '0', SNO: '0' } : { PCP: wet ? '2.0mm' : '강수없음', SNO: '적설없음' }),
      ...(hour === 6 && (day > 0 || issueHour === 2) && { TMN: `${18 + day}.0` }),
      ...(hour === 15 && (day > 0 || issueHour <= 11) && { TMX: `${27 + day}.0` }),
    };
    const fcstDate = addDays(dashed(baseDate), day).replaceAll('-', '');
    const shared = { baseDate, baseTime, fcstDate, fcstTime: `${two(hour)}00`, nx: Number(nx), ny: Number(ny) };
    for (const [category, fcstValue] of Object.entries(values)) rows.push({ ...shared, category, fcstValue });
  }
  return rows;
}

const midTerm =
  (fieldsOf: (day: number) => Row) =>
  ({ regId, tmFc }: Query): Row[] => {
    const days = [4, 5, 6, 7, 8, 9, 10].slice(tmFc?.endsWith('1800') ? 1 : 0);
    return [Object.assign({ regId }, ...days.map(fieldsOf))];
  };

const midLand = midTerm((day) =>
  day > 7
    ? { [`wf${day}`]: '맑음', [`rnSt${day}`]: 10 }
    : {
        [`wf${day}Am`]: '구름많음',
        [`wf${day}Pm`]: day === 5 ? '흐리고 비' : '맑음',
        [`rnSt${day}Am`]: 20,
        [`rnSt${day}Pm`]: day === 5 ? 80 : 10,
      },
);

const midTemperature = midTerm((day) => ({ [`taMin${day}`]: 15 + day, [`taMax${day}`]: 24 + day }));

function tides({ reqDate }: Query): Row[] {
  const turns = [
    ['15:47', 152, '3'],
    ['03:21', 143, '1'],
    ['09:34', 28, '2'],
    ['22:05', -4, '4'],
  ] as const;
  return turns.map(([time, predcTdlvVl, extrSe]) => ({ predcDt: `${dashed(reqDate)} ${time}`, predcTdlvVl, extrSe }));
}

/** A row every five minutes of the day so far, newest first. */
const recent =
  (values: Row) =>
  ({ reqDate }: Query, now: number): Row[] => {
    const date = dashed(reqDate);
    const rows: Row[] = [];
    for (let at = seoulMoment(date); at < Math.min(now, seoulMoment(date, 24)); at += 300_000) {
      const { hour, minute } = seoulClock(at);
      rows.unshift({ obsrvnDt: `${date} ${two(hour)}:${two(minute)}`, crsp: null, ...values });
    }
    return rows;
  };

export const ROWS: Record<string, ((query: Query, now: number) => Row[]) | undefined> = {
  '/1360000/VilageFcstInfoService_2.0/getUltraSrtNcst': observed,
  '/1360000/VilageFcstInfoService_2.0/getVilageFcst': shortRange,
  '/1360000/MidFcstInfoService/getMidLandFcst': midLand,
  '/1360000/MidFcstInfoService/getMidTa': midTemperature,
  '/1192136/tideFcstHghLw/GetTideFcstHghLwApiService': tides,
  '/1192136/twRecent/GetTWRecentApiService': recent({ wvhgt: 0.7, wvpd: 5, wtem: 22.4 }),
  '/1192136/dtRecent/GetDTRecentApiService': recent({ wtem: 21.8, bscTdlvHgt: 90 }),
};
