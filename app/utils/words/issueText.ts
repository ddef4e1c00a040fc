import { NAME_FORMAT } from '@waterspot/core/names';
import type { z } from 'zod';
import { i18n } from '@/locales';

/** Words a broken input rule for the field that it belongs to. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_format' && issue.format === NAME_FORMAT) return i18n.t('accounts:profile.unseen');
  if (issue.code === 'too_big') {
    return i18n.t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooHigh', { limit: Number(issue.maximum) });
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'array') return i18n.t('form.chooseOne');
    if (issue.origin === 'string') return limit > 1 ? i18n.t('form.tooShort', { limit }) : i18n.t('form.required');
    return i18n.t(issue.inclusive ? 'form.tooLow' : 'form.notAbove', { limit });
  }
  return i18n.t(issue.input === undefined || issue.input === null ? 'form.required' : 'form.notValid');
}
