import { assemble, disassemble } from 'es-hangul';

/** What a field holds after each key of typing a text on a Korean keyboard: ㅁ, 며, 명, 명ㅈ, 명지, 명직, 명지계. */
export function keystrokesOf(text: string): string[] {
  const states: string[] = [];
  let done = '';
  for (const run of text.match(/[가-힣]+|[^]/gu) ?? []) {
    const keys = /[가-힣]/.test(run) ? [...disassemble(run)] : [];
    for (let count = 1; count < keys.length; count++) states.push(done + assemble(keys.slice(0, count)));
    done += run;
    states.push(done);
  }
  return states;
}
