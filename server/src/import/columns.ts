import type { ImportedFacts } from '@waterspot/core/spots/spot';
import { OperatorError } from '../errors';
import { fold } from './words';

/** For each field, the folded headers that name it, most exact first. */
const HEADERS = {
  name: [/^(name|spotname|이름|명칭|장소|장소명)$/, /(?<!설|성)명$/],
  lat: [/^(lat|latitude|위도)$/, /^(위도|latitude)|위도$/],
  lng: [/^(lng|lon|long|longitude|경도)$/, /^(경도|longitude)|경도$/],
  type: [/^(type|유형|종류)$/],
  activities: [/^(activities|activity|활동|가능활동|액티비티)$/],
  address: [/^(address|주소)$/, /(주소|소재지)$/],
  depthM: [/^(max)?depthm?$|^(최대)?(수심|깊이)m?$/],
  usualDepthM: [/^(usual|average|avg|mean)depthm?$|^(평균|평상시)(수심|깊이)m?$/],
  waterQuality: [/^(waterquality|수질)$/],
  hasParking: [/^(hasparking|주차장?(가능)?(여부|유무)|주차가능)$/],
  parking: [/^(parking|주차|주차장|주차정보|주차안내)$/],
  hasToilet: [/^((has)?toilets?|restrooms?|화장실(여부|유무)?)$/],
  managed: [/^(managed|(물놀이)?관리지역(여부)?)$/],
  pin: [/^(pin|pinkind|핀|핀종류)$/],
  cautions: [/^(cautions?|주의코드)$/],
  hazards: [/^(hazards?|위험|위험요소|주의사항)$/],
  description: [/^(description|설명|특징|소개)$/],
  source: [/^(source|출처)$/],
} satisfies Record<keyof ImportedFacts, RegExp[]>;

/** Headers that end like a name or an address, but belong to a district, an office or a web page. */
const ABOUT_SOMETHING_ELSE =
  /^(시도|시군|시군구|군구|읍면동|읍면|행정동|법정동|지역|지자체|도로)명$|(기관|부서|관리청|관리자|담당자|대표자|구분|분류|유형|파일|영문)명$|홈페이지|이메일|누리집|url/;

export type Field = keyof typeof HEADERS;
/** Where each field is. Only an address can span several columns. */
export type Columns = Record<Field, number[]>;

export const FIELDS = Object.keys(HEADERS) as readonly Field[];
export const ESSENTIAL_FIELDS = ['name', 'lat', 'lng'] as const;

export function matchColumns(headers: readonly string[]): Columns {
  const folded = headers.map(fold).map((header) => (ABOUT_SOMETHING_ELSE.test(header) ? '' : header));
  const indexesOf = (pattern: RegExp) => folded.flatMap((header, index) => (pattern.test(header) ? [index] : []));
  const entries = Object.entries(HEADERS).map(([field, patterns]) => [
    field,
    patterns.map(indexesOf).find((found) => found.length > 0) ?? [],
  ]);
  return Object.fromEntries(entries) as Columns;
}

export function refuseAmbiguous(columns: Columns, headers: readonly string[]): void {
  for (const [field, indexes] of Object.entries(columns)) {
    if (field === 'address' || indexes.length < 2) continue;
    const candidates = indexes.map((index) => `"${headers[index]}"`).join(', ');
    throw new OperatorError(
      `Several columns could be the ${field}: ${candidates}. Call only the right one "${field}".`,
    );
  }
}
