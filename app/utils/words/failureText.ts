import { i18n, SUBJECTS } from '@/locales';

/** Words a failure by its `code`. Each subject's locale file keeps its own codes under `errors`. */
export function failureText(failure: unknown): string {
  const code = typeof failure === 'object' && failure !== null && 'code' in failure ? String(failure.code) : 'unknown';
  for (const subject of SUBJECTS) {
    const wording: unknown = i18n.getResource(i18n.language, subject, `errors.${code}`);
    if (typeof wording === 'string') return wording;
  }
  return i18n.t('errors.unknown');
}
