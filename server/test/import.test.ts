import { existsSync } from 'node:fs';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { importSpots, loadStarterSpots, previewImport } from '../src/import/importSpots';
import { MAX_FILE_MB, parseSpotFile, readSpotFile, type ReadOptions } from '../src/import/readSpotFile';
import { PACKAGE_ROOT } from '../src/paths';
import { startTestServer, type TestServer } from './support/server';

const AS_VALLEYS: ReadOptions = { type: 'valley', activities: ['play'] };
const parse = (text: string, options = AS_VALLEYS) => parseSpotFile(Buffer.from(text), options);

describe('reading a file', () => {
  const CSV = 'name,type,activities,lat,lng,depthM,hasParking\n똠방 계곡,valley,snorkel|play,37.5,127.25,1.5,yes\n';
  const SPOT = {
    name: '똠방 계곡',
    type: 'valley',
    activities: ['snorkel', 'play'],
    lat: 37.5,
    lng: 127.25,
    depthM: 1.5,
    hasParking: 'yes',
  };

  test.each<[string, string | Buffer]>([
    ['our headers', CSV],
    ['a byte-order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['CP949', iconv.encode(CSV.replace('name', '계곡명').replace('lat,lng', '위도,경도'), 'cp949')],
    ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(',', '\t'), 'utf16')],
    ['decomposed Hangul', CSV.normalize('NFD')],
    ['capitals', CSV.toUpperCase()],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and empty rows', `Valleys, 2026\n\n${CSV},,,,,,\n\n`],
    [
      'Korean headers and words',
      '시군명,계곡명,관리기관명,유형,활동,위도(WGS84),경도(WGS84),수심(m),주차\n가평군,똠방 계곡,군청,계곡,"물놀이, 스노클링",37.5,127.25,1.5 m,가능',
    ],
  ])('with %s', (_, content) => {
    expect(parseSpotFile(Buffer.from(content))).toMatchObject({ spots: [SPOT], problems: [] });
  });

  test('reports each bad row at the line where it starts', () => {
    const { spots, problems } = parse(
      [
        'A title',
        'name,lat,lng,depth,type,description',
        'Good,37.5,127.5,,,"two',
        'lines"',
        '',
        'Nowhere,,,,,',
        'Tokyo,35.68,139.76,,,',
        'Swapped,127.5,37.5,,,',
        'Range,37.5,127.5,1~3,,',
        'Thousands,37.5,127.5,"1,500",,',
        'Lake,37.5,127.5,,lake,',
        'Spilled,37.5,127.5,,,cold, clear',
        'Dry,37.5,127.5,0,,',
        ',37.5,127.5,,,',
        '\x1b[32mGreen,37.5,127.5,,,',
      ].join('\r\n'),
    );
    expect(spots).toMatchObject([{ name: 'Good', description: 'two\nlines', depthM: null }]);
    expect(problems.map(({ line, cause }) => `${line} ${cause}`)).toEqual(
      [
        '6 no position',
        '7 outside Korea',
        '8 latitude and longitude swapped',
        '9 depth "1~3" is not a single decimal number',
        '10 depth "1,500" is ambiguous',
        '11 unknown type "lake"',
        '12 more cells than the header has',
        '13 depthM:',
        '14 no name',
        '15 a control character',
      ].map((start) => expect.stringContaining(start)),
    );
  });

  test('takes the road address or else the lot address, and joins one given in parts', () => {
    const either = parse('명칭,도로명주소,지번주소,위도,경도\n가나,큰길 1,아랫마을 2,37,127\n다라,,윗마을 3,37,127');
    expect(either.spots.map(({ address }) => address)).toEqual(['큰길 1', '윗마을 3']);
    const parts = parse('명칭,시도 주소,시군구 주소,이하 주소,위도,경도\n가나,경기도,가평군,-,37,127');
    expect(parts.spots[0].address).toBe('경기도 가평군');
  });

  test('does not take centimetres for metres', () => {
    expect(parse('name,lat,lng,수심(cm)\nShallow,37,127,80')).toMatchObject({
      spots: [{ depthM: null }],
      unusedColumns: ['수심(cm)'],
    });
  });

  test.each<[string, ReadOptions, string]>([
    ['', AS_VALLEYS, 'empty'],
    ['a,b\n1,2', AS_VALLEYS, '--encoding'],
    ['명칭,주소\n가나,서울', AS_VALLEYS, 'no latitude and longitude columns'],
    ['name,lat,lng\nOne,37,127', {}, '--type valley --activities'],
    ['계곡명,마을명,위도,경도\n가나,다라,37,127', AS_VALLEYS, 'Several columns could be the name'],
    ['name,lat,lng\n"Open,37,127\nNext,37,127', AS_VALLEYS, 'Line 2 has a quotation mark'],
    ['name,lat,lng', { encoding: 'klingon' }, 'Unknown --encoding'],
  ])('refuses %j with %j', (text, options, message) => {
    expect(() => parse(text, options)).toThrow(message);
  });

  test('refuses text that would come out garbled', () => {
    const bytes = iconv.encode('name,lat,lng\n가나,37,127', 'cp949');
    expect(() => parseSpotFile(bytes, { encoding: 'utf8' })).toThrow('Line 2 is not utf8 text');
  });

  test('refuses a file past the size limit', () => {
    expect(() => parseSpotFile(Buffer.alloc(MAX_FILE_MB * 1024 * 1024 + 1))).toThrow(`larger than ${MAX_FILE_MB} MB`);
  });
});

describe('importing', () => {
  let server: TestServer;
  beforeEach(async () => void (server = await startTestServer()));
  afterEach(() => server.close());
  const listed = async () => (await server.context.catalogue.read()).listed;

  test('adds nothing the second time, even after an edit and a removal', async () => {
    const { spots } = parse('name,lat,lng\nOne,37,127\nTwo,37,127\nOne,37,127\nOne,36,127');
    expect(await previewImport(server.context.db, spots)).toEqual({ added: 3, repeats: 1, known: 0 });
    expect(await importSpots(server.context, spots)).toEqual({ added: 3, repeats: 1, known: 0 });

    const [one, two] = await listed();
    await server.updateSpot(one.id, { name: 'Renamed', lat: 37.1 });
    await server.updateSpot(two.id, { removed: true });
    expect(await importSpots(server.context, spots)).toEqual({ added: 0, repeats: 1, known: 3 });
    expect((await listed()).map(({ name }) => name)).toEqual(['Renamed', 'One']);
  });

  test('loads the starter spots once', async () => {
    await loadStarterSpots(server.context);
    await server.updateSpot((await listed())[0].id, { removed: true });
    const before = await server.context.catalogue.read();
    await loadStarterSpots(server.context);
    expect((await server.context.catalogue.read()).revision).toBe(before.revision);
    expect(await listed()).toHaveLength(1185);
  });

  const samples = join(PACKAGE_ROOT, '../shared/spots/import-files');

  test.runIf(existsSync(samples))('takes public files as their publishers saved them', async () => {
    const { spots, problems } = await readSpotFile(join(samples, 'gyeonggi_nature_sites.cp949.csv'), AS_VALLEYS);
    expect(problems.map(({ cause }) => cause)).toEqual(Array(149).fill('no position'));
    expect(await importSpots(server.context, spots)).toEqual({ added: 307, repeats: 25, known: 0 });
    await expect(readSpotFile(join(samples, 'mof_beach_openings_2019.cp949.csv'), AS_VALLEYS)).rejects.toThrow(
      'no latitude and longitude columns',
    );
  });
});
