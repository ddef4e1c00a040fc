import { seoulClock, seoulMoment } from '@waterspot/core/seoulTime';
import type { GridCell } from '@waterspot/core/weather/grid';
import type { CurrentWeather, ForecastDay } from '@waterspot/core/weather/report';
import { FeedFailure, type Row } from './envelope';
import type { Feed } from './feedCache';
import type { Gateway } from './gateway';
import { issuesBefore, MID_TERM, OBSERVATIONS, SHORT_RANGE, stampOf } from './issues';
import { readMidTerm, readObservation, readShortRange, type ShortRange } from './kmaRows';

const BY_CELL = '1360000/VilageFcstInfoService_2.0';
const BY_REGION = '1360000/MidFcstInfoService';
const COMMON = { dataType: 'JSON', numOfRows: 1000 };

/** KMA sometimes runs hours late, and answers that it has no data meanwhile. */
async function newestIssue(issues: number[], ask: (issue: number) => Promise<Row[]>): Promise<[Row[], number]> {
  for (const issue of issues) {
    const rows = await ask(issue);
    if (rows.length > 0) return [rows, issue];
  }
  throw new FeedFailure('no recent issue');
}

function askCell(gateway: Gateway, operation: string, cell: GridCell): (issue: number) => Promise<Row[]> {
  return (issue) => {
    const { date, time } = stampOf(issue);
    return gateway.allPages(`${BY_CELL}/${operation}`, { ...COMMON, ...cell, base_date: date, base_time: time });
  };
}

export function observationFeed(cell: GridCell, now: number): Feed<CurrentWeather> {
  const issues = issuesBefore(now, OBSERVATIONS);
  return {
    key: `observed:${cell.nx},${cell.ny}`,
    load: async (gateway) => readObservation(...(await newestIssue(issues, askCell(gateway, 'getUltraSrtNcst', cell)))),
  };
}

const loadShortRange = (cell: GridCell, issues: number[]) => async (gateway: Gateway) =>
  readShortRange(...(await newestIssue(issues, askCell(gateway, 'getVilageFcst', cell))));

export function shortRangeFeed(cell: GridCell, now: number): Feed<ShortRange> {
  return { key: `short:${cell.nx},${cell.ny}`, load: loadShortRange(cell, issuesBefore(now, SHORT_RANGE)) };
}

/** Only the day's first issue has today's lowest temperature, so it is needed once a later one has replaced it. */
export function firstIssueFeed(cell: GridCell, now: number): Feed<ShortRange> | undefined {
  const today = seoulClock(now).date;
  const first = seoulMoment(today, SHORT_RANGE.firstHour);
  if (issuesBefore(now, SHORT_RANGE)[0]! <= first) return undefined;
  return { key: `first:${cell.nx},${cell.ny}:${today}`, final: true, load: loadShortRange(cell, [first]) };
}

export function midTermFeed(operation: 'getMidLandFcst' | 'getMidTa', regId: string, now: number): Feed<ForecastDay[]> {
  return {
    key: `${operation}:${regId}`,
    async load(gateway, previous = []) {
      const newest = await newestIssue(issuesBefore(now, MID_TERM), (issue) => {
        const { date, time } = stampOf(issue);
        return gateway.firstPage(`${BY_REGION}/${operation}`, { ...COMMON, regId, tmFc: date + time });
      });
      const days = readMidTerm(...newest);
      const start = days[0]?.date;
      if (start === undefined) throw new FeedFailure('no days in the issue');
      // The evening issue starts a day later than the morning's, whose first day may still be needed.
      return [...previous.filter(({ date }) => date < start && date >= seoulClock(now).date), ...days];
    },
  };
}
