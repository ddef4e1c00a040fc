export interface Province {
  /** The government's two-digit code. */
  code: string;
  name: string;
  short: string;
  english: string;
  /** Former and informal names, which addresses and people still use. */
  aliases: readonly string[];
}

/** Korea's first-level divisions since Gwangju and South Jeolla merged on 2026-07-01. */
export const PROVINCES = [
  { code: '11', name: '서울특별시', short: '서울', english: 'Seoul', aliases: ['서울시'] },
  {
    code: '12',
    name: '전남광주통합특별시',
    short: '전남광주',
    english: 'Jeonnam-Gwangju',
    aliases: ['전라남도', '전남', '광주광역시', '광주'],
  },
  { code: '26', name: '부산광역시', short: '부산', english: 'Busan', aliases: ['부산시'] },
  { code: '27', name: '대구광역시', short: '대구', english: 'Daegu', aliases: ['대구시'] },
  { code: '28', name: '인천광역시', short: '인천', english: 'Incheon', aliases: ['인천시'] },
  { code: '30', name: '대전광역시', short: '대전', english: 'Daejeon', aliases: ['대전시'] },
  { code: '31', name: '울산광역시', short: '울산', english: 'Ulsan', aliases: ['울산시'] },
  { code: '36', name: '세종특별자치시', short: '세종', english: 'Sejong', aliases: ['세종시'] },
  { code: '41', name: '경기도', short: '경기', english: 'Gyeonggi', aliases: [] },
  { code: '43', name: '충청북도', short: '충북', english: 'Chungbuk', aliases: [] },
  { code: '44', name: '충청남도', short: '충남', english: 'Chungnam', aliases: [] },
  { code: '47', name: '경상북도', short: '경북', english: 'Gyeongbuk', aliases: [] },
  { code: '48', name: '경상남도', short: '경남', english: 'Gyeongnam', aliases: [] },
  { code: '50', name: '제주특별자치도', short: '제주', english: 'Jeju', aliases: ['제주도'] },
  { code: '51', name: '강원특별자치도', short: '강원', english: 'Gangwon', aliases: ['강원도'] },
  { code: '52', name: '전북특별자치도', short: '전북', english: 'Jeonbuk', aliases: ['전라북도'] },
] as const satisfies readonly Province[];

export type ProvinceCode = (typeof PROVINCES)[number]['code'];

const BY_NAME = new Map<string, Province>(
  PROVINCES.flatMap((province) =>
    [province.name, province.short, ...province.aliases].map((name) => [name, province] as const),
  ),
);

/** By its full, short or former Korean name. */
export function provinceNamed(name: string): Province | undefined {
  return BY_NAME.get(name);
}
