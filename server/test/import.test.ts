import { randomBytes } from 'node:crypto';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { parseSpotFile, type ReadOptions } from '../src/import/readSpotFile';
import { MAX_FILE_MB } from '../src/import/sheet';
import { MAX_UNPACKED_MB } from '../src/import/workbook';
import { workbookOf } from './support/workbook';

const AS_VALLEYS: ReadOptions = { type: 'valley', activities: ['play'] };
async function parse(content: string | Buffer, options = AS_VALLEYS) {
  const file = await parseSpotFile(Buffer.from(content), options);
  return { ...file, spots: file.spots.map(({ facts }) => facts) };
}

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
    ['a kind of place over the names', `번호,${CSV.replace('name', '계곡').replace('똠', '1,똠')}`],
    [
      'a workbook',
      workbookOf({ Sheet1: CSV.split('\n').map((line) => line.split(',').map((cell) => Number(cell) || cell)) }),
    ],
    ['capitals', CSV.toUpperCase()],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a title and empty rows', `Valleys, 2026\n\n${CSV},,,,,,\n\n`],
    [
      'Korean headers and words',
      '시군명,계곡명,관리기관명,유형,활동,위도(WGS84),경도(WGS84),수심(m),주차\n가평군,똠방 계곡,군청,계곡,"물놀이, 스노클링",37.5,127.25,1.5 m,가능',
    ],
  ])('with %s', async (_, content) => {
    expect(await parse(content, {})).toMatchObject({ spots: [SPOT], problems: [] });
  });

  test('reports each bad row at the line where it starts', async () => {
    const { spots, problems } = await parse(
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

  test('takes the road address or else the lot address, and joins one given in parts', async () => {
    const either = await parse(
      '명칭,도로명주소,지번주소,위도,경도\n가나,큰길 1,아랫마을 2,37,127\n다라,,윗마을 3,37,127',
    );
    expect(either.spots.map(({ address }) => address)).toEqual(['큰길 1', '윗마을 3']);
    const parts = await parse('명칭,시도 주소,시군구 주소,이하 주소,위도,경도\n가나,경기도,가평군,-,37,127');
    expect(parts.spots[0].address).toBe('경기도 가평군');
  });

  test('reads the official facts, in either language', async () => {
    const facts = { usualDepthM: 0.8, hasToilet: 'yes', managed: 'no', pin: 'port', cautions: ['boats', 'tide'] };
    const english = 'name,lat,lng,usualDepthM,hasToilet,managed,pin,cautions\nOne,37,127,0.8,yes,no,port,tide|boats';
    const korean = '이름,위도,경도,평균수심(m),화장실,관리지역,핀,주의코드\n가나,37,127,0.8m,있음,N,항구,선박/물때';
    for (const text of [english, korean]) expect((await parse(text)).spots).toMatchObject([facts]);
  });

  test('takes a chosen column for that field alone, whatever its header looks like', async () => {
    const column = ['name=설명', 'latitude=y', 'LNG=X', 'depth=바닥까지'];
    expect(await parse('마을명,설명,X,Y,바닥 까지\n윗마을,가나,127,37,2', { ...AS_VALLEYS, column })).toMatchObject({
      spots: [{ name: '가나', description: null, lat: 37, lng: 127, depthM: 2 }],
      unusedColumns: ['마을명'],
    });
  });

  test('does not take centimetres for metres', async () => {
    expect(await parse('name,lat,lng,수심(cm)\nShallow,37,127,80')).toMatchObject({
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
    ['번호,곳,경도,위도\n1,가나,127,37', AS_VALLEYS, '--column name=HEADER'],
    ['name,lat,lng\nOne,37,127', { ...AS_VALLEYS, column: ['depthM=Deep'] }, 'no "Deep" column'],
    ['name,lat,lng', { column: ['colour=Hue'] }, 'FIELD is one of name, lat'],
    ['name,lat,lng', { column: ['name'] }, '--column FIELD=HEADER'],
    ['name,lat,lng', { encoding: 'klingon' }, 'Unknown --encoding'],
  ])('refuses %j with %j', async (text, options, message) => {
    await expect(parse(text, options)).rejects.toThrow(message);
  });

  test('refuses text that would come out garbled', async () => {
    const bytes = iconv.encode('name,lat,lng\n가나,37,127', 'cp949');
    await expect(parse(bytes, { encoding: 'utf8' })).rejects.toThrow('Line 2 is not utf8 text');
  });

  test('refuses a file past the size limit', async () => {
    await expect(parse(Buffer.alloc(MAX_FILE_MB * 1024 * 1024 + 1))).rejects.toThrow(`larger than ${MAX_FILE_MB} MB`);
  });
});

describe('reading a workbook', () => {
  test('finds the sheet with the spots, numbers its rows as a spreadsheet does, and names the others', async () => {
    const spots = [['Valleys'], [], [null, '계곡', '경도', '위도'], [null, '가나', 127.25, 37.5], [], [null, '다라']];
    expect(await parse(workbookOf({ Notes: [['Read me']], Spots: spots, Blank: [] }))).toMatchObject({
      spots: [{ name: '가나', lat: 37.5, lng: 127.25 }],
      problems: [{ line: 6, name: '다라', cause: 'no position' }],
      unusedSheets: ['Notes'],
    });
  });

  function claimingTooMuch() {
    const bytes = workbookOf({ Spots: [[randomBytes(150_000).toString('hex')]] });
    bytes.writeUInt32LE((MAX_UNPACKED_MB + 1) * 1024 * 1024, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }

  test.each([
    ['is empty', workbookOf({ Spots: [] })],
    ['not a readable .xlsx workbook', workbookOf({ Spots: [['name']] }).subarray(0, 200)],
    ['unpacks to more than', claimingTooMuch()],
    ['spans more than', workbookOf({ Spots: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' })],
    ['spans more than', workbookOf({ Spots: '<row r="4000000000"></row>' })],
  ])('refuses one with "%s"', async (message, bytes) => {
    await expect(parse(bytes)).rejects.toThrow(message);
  });
});
