import { i18n } from '@/locales';
import type { RunningSend } from '@/stores/sends';

export function progressText({ uploaded }: RunningSend): string {
  if (uploaded === null) return i18n.t('sending:sending');
  return i18n.t('sending:uploading', { percent: Math.floor(100 * uploaded) });
}
