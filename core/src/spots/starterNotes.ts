/** The sentences that the starter spots' notes are made of, so that a visitor who reads no Korean gets their warnings. */
const SENTENCES: readonly (readonly [korean: string | RegExp, english: string])[] = [
  ['행정안전부 물놀이 관리지역입니다.', 'A swimming area managed under the Ministry of the Interior and Safety.'],
  [
    '수심은 관리 구간의 최대 수심이며 비가 오면 달라집니다.',
    'The depth is the greatest in the managed section, and changes with rain.',
  ],
  ['행정안전부 자료에 물놀이 사고 기록이 있습니다.', 'Government records list a swimming accident here.'],
  [
    /약 (\d{1,4}) m 거리에 행정안전부 지정 물놀이 위험·제한 구역\((.{1,40}?)\)이 있습니다\./g,
    'An official danger or no-swimming zone ($2) is about $1 m away.',
  ],
  ['핀은 바다 위의 예보 지점이며 입수 지점이 아닙니다.', 'The pin is a forecast point at sea, not an entry point.'],
  ['현지 다이빙 센터에 확인하세요.', 'Ask a local dive centre.'],
  ['국립해양조사원 스킨스쿠버 지수의 예보 지점입니다.', 'A forecast point of the national scuba index.'],
  ['핀 위치가 정확하지 않을 수 있으니 주소를 확인하세요.', 'The pin may be off, so check the address.'],
  ['물살이 세어 어린이에게 맞지 않습니다.', 'The current is strong and not suitable for children.'],
];

/** Any other sentence, such as a member's own, stays as it was written. */
export function noteInEnglish(note: string): string {
  return SENTENCES.reduce((text, [korean, english]) => text.replaceAll(korean, english), note);
}
