import { ENGLISH_FOR } from './englishWords';
import { FIRST_SYLLABLE, LAST_SYLLABLE, PER_INITIAL, PER_VOWEL } from './hangul';

// The Revised Romanization, as on road signs. es-hangul's `romanize` follows speech instead (함양 becomes Hamnyang and
// 묵호 Muko, for Hamyang and Mukho), and is too slow to run over a catalogue.
const ONSETS = 'g,kk,n,d,tt,r,m,b,pp,s,ss,,j,jj,ch,k,t,p,h'.split(',');
const VOWELS = 'a,ae,ya,yae,eo,e,yeo,ye,o,wa,wae,oe,yo,u,wo,we,wi,yu,eu,ui,i'.split(',');
const CODAS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,ng,t,t,k,t,p,t'.split(',');
const CODAS_BEFORE_VOWEL = ',g,kk,ks,n,nj,n,d,r,lg,lm,lb,ls,lt,lp,r,m,b,ps,s,ss,ng,j,ch,k,t,p,'.split(',');

/** Consonants that change where two syllables meet. */
const MEETINGS: Readonly<Record<string, string>> = {
  kn: 'ngn',
  km: 'ngm',
  kr: 'ngn',
  tn: 'nn',
  tm: 'nm',
  tr: 'nn',
  pn: 'mn',
  pm: 'mm',
  pr: 'mn',
  nr: 'll',
  lr: 'll',
  ln: 'll',
  mr: 'mn',
  ngr: 'ngn',
};

const BY_FIRST_LETTER = new Map<string, string[]>();
for (const word of Object.keys(ENGLISH_FOR).sort((a, b) => b.length - a.length)) {
  BY_FIRST_LETTER.set(word[0]!, [...(BY_FIRST_LETTER.get(word[0]!) ?? []), word]);
}

function translatedWordAt(text: string, at: number): string | undefined {
  const words = BY_FIRST_LETTER.get(text[at]!);
  if (words === undefined) return undefined;
  for (let i = 0; i < words.length; i++) if (text.startsWith(words[i]!, at)) return words[i];
  return undefined;
}

const LETTER_OR_DIGIT = /[a-z0-9]/i;
const NO_SYLLABLE = -1;

/** Spells Hangul in Latin letters, in one pass, with a space wherever two words would run together. */
export function romanise(text: string): string {
  let spelt = '';
  // The last syllable's final is written only once the next sound is known.
  let final = NO_SYLLABLE;
  let last: 'gap' | 'korean' | 'latin' = 'gap';

  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    const isSyllable = code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;
    const translated = isSyllable ? translatedWordAt(text, i) : undefined;

    if (isSyllable && translated === undefined) {
      const offset = code - FIRST_SYLLABLE;
      const onset = ONSETS[(offset / PER_INITIAL) | 0]!;
      const vowel = VOWELS[((offset % PER_INITIAL) / PER_VOWEL) | 0]!;
      if (final === NO_SYLLABLE) {
        const sound = onset + vowel;
        spelt += (last === 'gap' ? '' : ' ') + sound[0]!.toUpperCase() + sound.slice(1);
      } else if (onset === '') {
        spelt += CODAS_BEFORE_VOWEL[final] + vowel;
      } else {
        const meeting = CODAS[final] + onset;
        spelt += (MEETINGS[meeting] ?? meeting) + vowel;
      }
      final = offset % PER_VOWEL;
      last = 'korean';
      continue;
    }

    if (final !== NO_SYLLABLE) spelt += CODAS[final];
    final = NO_SYLLABLE;
    if (translated !== undefined) {
      spelt += (last === 'gap' ? '' : ' ') + ENGLISH_FOR[translated];
      i += translated.length - 1;
      last = 'korean';
    } else {
      const isLatin = code !== 32 && LETTER_OR_DIGIT.test(text[i]!);
      spelt += isLatin && last === 'korean' ? ` ${text[i]}` : text[i];
      last = isLatin ? 'latin' : 'gap';
    }
  }
  return final === NO_SYLLABLE ? spelt : spelt + CODAS[final];
}

/** A name for people who read no Korean: `해운대해수욕장` is `Haeundae Beach`. Other scripts pass through. */
export function romanName(name: string): string {
  return (
    romanise(name.normalize('NFC'))
      .replace(/(\d) Ri\b/g, '$1-ri')
      .replace(/\(/g, ' (')
      .replace(/·/g, ' · ')
      .replace(/\s+/g, ' ')
      .trim()
      // 궁촌해변(궁촌해수욕장) says the same thing twice in English.
      .replace(/^(.+) \(\1\)$/, '$1')
  );
}
