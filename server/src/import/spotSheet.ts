import type { ImportedFacts } from '@waterspot/core/spots/spot';
import type { SheetShape } from './columns';
import { TYPE_WORDS } from './words';

export type Field = keyof ImportedFacts;

const KINDS = [
  ...Object.entries(TYPE_WORDS).flat(),
  'spot place site 폭포 포구 유원지 관광지 포인트 물놀이장 물놀이장소',
];
const KIND_OF_PLACE = new RegExp(`^(${KINDS.join(' ').replaceAll(' ', '|')})(s|es|name|이름)?$`);

const HEADERS = {
  name: [/^(name|spotname|이름|명칭|장소|장소명)$/, /(?<!설|성)명$/, KIND_OF_PLACE],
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
} satisfies Record<Field, RegExp[]>;

/** Headers that end like a name or an address, but belong to a district, an office or a web page. */
const ABOUT_SOMETHING_ELSE =
  /^(시도|시군|시군구|군구|읍면동|읍면|행정동|법정동|지역|지자체|도로)명$|(기관|부서|관리청|관리자|담당자|대표자|구분|분류|유형|파일|영문)명$|홈페이지|이메일|누리집|url/;

export const FIELDS = Object.keys(HEADERS) as readonly Field[];

export const SPOT_SHEET: SheetShape<Field> = {
  headers: HEADERS,
  essential: ['name', 'lat', 'lng'],
  needs: 'name, lat and lng (or …명, 위도, 경도)',
  ignored: ABOUT_SOMETHING_ELSE,
  spanning: ['address'],
};
