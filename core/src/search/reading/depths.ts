import { SPOT_LIMITS } from '../../spots/fields';
import { SHALLOW_M, type Meaning } from './vocabulary';

// Numbers with units are read before the text is folded, which would take away their points and signs.

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const LENGTH = String.raw`(?:cm|센티(?:미터)?|센치|m|미터|메터|메타|met(?:er|re)s?|ft|feet)(?![a-z])`;
const TRAVEL = String.raw`(?:km|킬로(?:미터)?|키로|시간반?|분|hours?|hrs?|h|min(?:ute)?s?|miles?)(?![a-z])`;
const DEPTH_WORD = String.raw`(?:수심|깊이|depth)[이은가는]?`;

const MORE_BEFORE = 'at least|more than|deeper than|over|above|min(?:imum)?|최소|>=?|≥';
const LESS_BEFORE =
  'at most|no more than|no deeper than|less than|shallower than|up to|under|below|max(?:imum)?|최대|<=?|≤';
const MORE_AFTER = String.raw`이상|초과|넘는|넘고|넘게|보다 ?깊은|\+|plus|or more|or deeper|and (?:up|over|deeper)`;
const LESS_AFTER =
  '이하|미만|이내|까지|안 ?(?:되는|넘는)|넘지 ?않는|보다 ?(?:얕은|낮은)|아래|or less|or shallower|and under|max';

const MEASURE = new RegExp(
  `(${DEPTH_WORD} ?(?:of )?)?(?:(${LESS_BEFORE}) ?|(${MORE_BEFORE}) ?|between )?` +
    `(${NUMBER})(?: ?(?:${LENGTH})? ?(?:[~\\-–]|에서|부터|to|and) ?(${NUMBER}))? ?(?:(${TRAVEL})|(${LENGTH}))?` +
    `(?: deep)?(?: ?(?:(${LESS_AFTER})|(${MORE_AFTER})|사이|정도|짜리|급))?(?:인|의)?(?: deep)?`,
  'g',
);

/** A bare depth up to this is a wish to stay shallow, and past it a wish to go deep. */
const WADING_M = SHALLOW_M + 0.5;

function metresPer(unit: string): number {
  return /^(?:c|센)/.test(unit) ? 0.01 : unit.startsWith('f') ? 0.3048 : 1;
}

function meaningOf(match: RegExpMatchArray): Meaning | null {
  const [, depthWord, lessBefore, moreBefore, first, second, travel, unit, lessAfter, moreAfter] = match;
  if (travel) return { kind: 'near', limit: true };
  if (!unit && !depthWord) return null;
  const metres = (number: string): number => Math.round(Number(number) * metresPer(unit ?? 'm') * 100) / 100;
  const [least, most] = [metres(first!), metres(second ?? first!)].sort((a, b) => a - b) as [number, number];
  if (most > SPOT_LIMITS.depthMax) return depthWord ? { kind: 'unanswerable' } : { kind: 'near', limit: true };
  if (second) return { kind: 'condition', conditions: { minDepth: least, maxDepth: most } };
  const isLimit = lessBefore || lessAfter || (!moreBefore && !moreAfter && most <= WADING_M);
  return { kind: 'condition', conditions: isLimit ? { maxDepth: most } : { minDepth: least } };
}

/** A query cut around its measures, such as `수심 20m 이상`, `under 1 m` or `30분 거리`. The rest has no meaning yet. */
export function cutAtMeasures(query: string): { text: string; meaning: Meaning | null }[] {
  const text = query.toLowerCase();
  const stretches = [];
  let done = 0;
  for (const match of /\d/.test(text) ? text.matchAll(MEASURE) : []) {
    // The 26 of K26 is part of a name.
    const meaning = /[a-z]/.test(text.charAt(match.index - 1)) ? null : meaningOf(match);
    if (meaning === null) continue;
    stretches.push({ text: text.slice(done, match.index), meaning: null }, { text: match[0].trim(), meaning });
    done = match.index + match[0].length;
  }
  return [...stretches, { text: text.slice(done), meaning: null }];
}
