import { i18n, SUBJECTS } from '@/locales';

function codeText(code: unknown): string {
  for (const subject of SUBJECTS) {
    const wording: unknown = i18n.getResource(i18n.language, subject, `errors.${code}`);
    if (typeof wording === 'string') return wording;
  }
  return i18n.t('errors.unknown');
}

function waitText(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes < 120
    ? i18n.t('sending:wait.minutes', { minutes })
    : i18n.t('sending:wait.hours', { hours: Math.ceil(minutes / 60) });
}

/** Words a failure by its `code`, with any wait that the server named. Each locale file keeps its codes under `errors`. */
export function failureText(failure: unknown): string {
  const { code, retryAfterS } = (failure ?? {}) as { code?: unknown; retryAfterS?: unknown };
  return typeof retryAfterS === 'number' ? `${codeText(code)} ${waitText(retryAfterS)}` : codeText(code);
}
