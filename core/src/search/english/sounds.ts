import { FIRST_SYLLABLE, PER_VOWEL } from '../hangul';

// The Revised Romanization, as on road signs. es-hangul's `romanize` follows speech instead (함양 becomes Hamnyang and
// 묵호 Muko, for Hamyang and Mukho), and is too slow to run over a catalogue.
const ONSETS = 'g,kk,n,d,tt,r,m,b,pp,s,ss,,j,jj,ch,k,t,p,h'.split(',');
const VOWELS = 'a,ae,ya,yae,eo,e,yeo,ye,o,wa,wae,oe,yo,u,wo,we,wi,yu,eu,ui,i'.split(',');
const CODAS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,ng,t,t,k,t,p,t'.split(',');
const CODAS_BEFORE_VOWEL = ',g,kk,ks,n,nj,n,d,r,lg,lm,lb,ls,lt,lp,r,m,b,ps,s,ss,ng,j,ch,k,t,p,'.split(',');

/** Consonants that change where two syllables meet. */
const CHANGES: Readonly<Record<string, string>> = {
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

/** What is written from one syllable's final up to the next one's. `open` numbers that syllable without its final. */
function soundAfter(final: number, open: number): string {
  const onset = ONSETS[Math.floor(open / VOWELS.length)]!;
  const coda = CODAS[final]!;
  const meeting = onset === '' ? CODAS_BEFORE_VOWEL[final]! : (CHANGES[coda + onset] ?? coda + onset);
  return meeting + VOWELS[open % VOWELS.length];
}

/** Its answers so far, since joining strings is most of the cost of romanising a catalogue. */
const soundsAfter = CODAS.map((): string[] => []);

/** Whole syllables in small Latin letters: `광안리` is `gwangalli`. */
export function soundOf(syllables: string): string {
  let spelt = '';
  let final = 0;
  for (let i = 0, length = syllables.length; i < length; i++) {
    const offset = syllables.charCodeAt(i) - FIRST_SYLLABLE;
    const open = (offset / PER_VOWEL) | 0;
    const sound = (soundsAfter[final]![open] ??= soundAfter(final, open));
    spelt = i === 0 ? sound : spelt + sound;
    final = offset - open * PER_VOWEL;
  }
  return final === 0 ? spelt : spelt + CODAS[final];
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
