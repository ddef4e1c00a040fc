import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/locales';
import { notify } from '@/utils/notify';

export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) notify(confirmation);
  else notify(i18n.t('copyFailed', { ns: 'trip' }), 'error');
}
