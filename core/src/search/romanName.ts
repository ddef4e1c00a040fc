import { segmentsOf, type Segment } from './english/segments';
import { capitalised, soundOf } from './english/sounds';

/** By sound alone, as for a town: `동두천` is `Dongducheon`, and `해안` is no coast. Other scripts pass through. */
export function romanSound(name: string): string {
  return name.normalize('NFC').replace(/[가-힣]+/g, (syllables) => capitalised(soundOf(syllables)));
}

function written({ kind, text, roman, english }: Segment): string {
  if (kind === 'translated') return ` ${english} `;
  return kind === 'bySound' ? ` ${capitalised(roman)} ` : text;
}

/** A spot's name for people who read no Korean: `해운대해수욕장` is `Haeundae Beach`. Other scripts pass through. */
export function romanName(name: string): string {
  const english = segmentsOf(name.normalize('NFC'))
    .map(written)
    .join('')
    .replace(/[(·]/g, ' $& ')
    .replace(/\s+/g, ' ')
    .replace(/(\() | ([),.])| ?(-) ?/g, '$1$2$3')
    .replace(/(\d) (Ri|Dong|Gu|Gyo)\b/g, (_, digit: string, unit: string) => `${digit}-${unit.toLowerCase()}`)
    .replace(/(\w{3})(myeon) /g, '$1-$2 ')
    .replace(/ ?\(\)/g, '')
    .trim()
    // 궁촌해변(궁촌해수욕장) and 이안천 인근 하천 each say one thing twice in English.
    .replace(/^(.+) \(\1\)$/, '$1')
    .replace(/(\b(?:Stream|River|Riverside)\b.*) Riverside$/, '$1');
  // Every word may have been one that is dropped.
  return english || romanSound(name);
}
