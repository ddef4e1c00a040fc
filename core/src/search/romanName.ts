import { romanize } from 'es-hangul';

/** Words that say what a place is, and words borrowed from English. Spelt out by sound they would help nobody. */
export const ENGLISH_FOR: Readonly<Record<string, string>> = {
  해수욕장: 'Beach',
  해변: 'Beach',
  비치: 'Beach',
  계곡: 'Valley',
  폭포: 'Falls',
  유원지: 'Recreation Area',
  물놀이장: 'Water Play Area',
  물놀이터: 'Water Play Area',
  다이빙풀장: 'Diving Pool',
  다이빙풀: 'Diving Pool',
  다이빙장: 'Diving Pool',
  잠수풀장: 'Diving Pool',
  잠수풀: 'Diving Pool',
  실내수영장: 'Indoor Pool',
  수영장: 'Swimming Pool',
  체육관: 'Gymnasium',
  지질공원: 'Geopark',
  프리다이빙: 'Freediving',
  다이빙: 'Diving',
  다이브: 'Dive',
  스노클링: 'Snorkeling',
  스쿠버: 'Scuba',
  포인트: 'Point',
  센터: 'Center',
  스포츠: 'Sports',
  레포츠: 'Leisure Sports',
  파크: 'Park',
  마리나: 'Marina',
  아일랜드: 'Island',
  올림픽: 'Olympic',
  스테이션: 'Station',
  딥: 'Deep',
  오션: 'Ocean',
  아쿠아: 'Aqua',
  유네스코: 'UNESCO',
  펜션: 'Pension',
};

const TRANSLATED = new RegExp(
  Object.keys(ENGLISH_FOR)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

// In names an h is written even where speech merges it with the stop before it: Mukho, not Muko.
const BEFORE_H = /(?=[하-힣])/;
const FINAL_STOPS = [1, 7, 17, 19];

function romanWord(syllables: string): string {
  let spelt = '';
  let pending = '';
  for (const part of syllables.split(BEFORE_H)) {
    pending += part;
    if (!FINAL_STOPS.includes((part.charCodeAt(part.length - 1) - 0xac00) % 28)) continue;
    spelt += romanize(pending);
    pending = '';
  }
  if (pending) spelt += romanize(pending);
  return spelt.charAt(0).toUpperCase() + spelt.slice(1);
}

/** A name for people who read no Korean: `해운대해수욕장` is `Haeundae Beach`. Other scripts pass through. */
export function romanName(name: string): string {
  return name
    .normalize('NFC')
    .replace(TRANSLATED, (word) => ` ${ENGLISH_FOR[word]} `)
    .replace(/(\d)리(?![가-힣])/g, '$1-ri')
    .replace(/[가-힣]+/g, (syllables) => ` ${romanWord(syllables)} `)
    .replace(/[(·]/g, (mark) => (mark === '(' ? ' (' : ' · '))
    .replace(/\s+/g, ' ')
    .replace(/\( /g, '(')
    .replace(/ ([),.])/g, '$1')
    .trim();
}
