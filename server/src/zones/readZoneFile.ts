import { zoneSchema, type DangerZone, type ZoneKind } from '@waterspot/core/zones/zones';
import { OperatorError } from '../errors';
import { BadValue, checkRow, cleanCell, readMetres, readWord, refuseExtraCells } from '../import/cells';
import type { SheetShape } from '../import/columns';
import { readPosition } from '../import/rows';
import { readSheetFile, type Sheet, type SheetOptions } from '../import/sheet';
import { meaningOf, type Vocabulary } from '../import/words';

type Field = keyof DangerZone;

const ZONE_SHEET: SheetShape<Field> = {
  headers: {
    name: [/^(name|이름|명칭|구역명)$/],
    kind: [/^(kind|종류|구분)$/],
    ground: [/^(ground|지형)$/],
    lat: [/^(lat|latitude|위도)$/],
    lng: [/^(lng|lon|longitude|경도)$/],
    radiusM: [/^(radius|반경)m?$/],
    depthM: [/^(depth|수심)m?$/],
    year: [/^(year|연도|년도)$/],
    source: [/^(source|출처)$/],
  },
  essential: ['name', 'kind', 'lat', 'lng', 'year', 'source'],
  needs: 'name, kind, lat, lng, year and source',
};

const KIND_WORDS: Vocabulary<ZoneKind> = {
  noEntry: 'noentry 출입통제구역 물놀이제한구역',
  fatal: '사망사고발생구역',
  frequent: '연안사고다발구역',
  danger: '물놀이위험지역',
  risk: '연안사고위험구역',
};
const PUBLISHER_WORDS: Vocabulary<string> = { KCG: 'kcg 해양경찰청', MOIS: 'mois 행정안전부' };
const PROBLEMS_SHOWN = 20;

function readZone(cells: readonly string[], { columns, headers }: Sheet<Field>): DangerZone {
  refuseExtraCells(cells, headers);
  const cell = (field: Field) => cleanCell(cells[columns[field][0] ?? -1]);
  const metres = (field: 'radiusM' | 'depthM') => (cell(field) ? readMetres(field, cell(field)) : null);
  return checkRow(zoneSchema, {
    name: cell('name'),
    kind: readWord('kind', KIND_WORDS, cell('kind')),
    ground: cell('ground').toLowerCase() || null,
    ...readPosition(cell('lat'), cell('lng')),
    radiusM: metres('radiusM'),
    depthM: metres('depthM'),
    year: Number(cell('year').replace(/년$/, '')),
    source: meaningOf(PUBLISHER_WORDS, cell('source')) ?? cell('source'),
  });
}

/** All or nothing, since a list that lacks a row would take that zone's warning off the map. */
export async function readZoneFile(path: string, options?: SheetOptions): Promise<DangerZone[]> {
  const sheet = await readSheetFile(path, ZONE_SHEET, options);
  const zones: DangerZone[] = [];
  const problems: string[] = [];
  for (const { line, cells } of sheet.rows) {
    try {
      zones.push(readZone(cells, sheet));
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      problems.push(`Line ${line}: ${error.message}`);
    }
  }
  if (problems.length > 0) {
    const summary = `${problems.length} of ${sheet.rows.length} rows cannot be used. Nothing was loaded.`;
    throw new OperatorError([...problems.slice(0, PROBLEMS_SHOWN), summary].join('\n'));
  }
  if (zones.length === 0) throw new OperatorError('The file has no zones. Nothing was loaded.');
  return zones;
}
