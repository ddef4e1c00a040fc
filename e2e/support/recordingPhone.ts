import { expect } from 'vitest';
import { openPhone, type PhoneOptions } from './phone';

/** A phone that only records what it would open, so that no test places a call or reaches another host. */
export async function recordingPhone(url: string, options: PhoneOptions = {}) {
  const opened: string[] = [];
  const page = await openPhone(url, {
    ...options,
    async prepare(context) {
      await context.exposeFunction('open', (link: string) => void opened.push(link));
      await options.prepare?.(context);
    },
  });
  expect(await page.evaluate('String(window.open)')).not.toContain('[native code]');
  return { page, opened };
}
