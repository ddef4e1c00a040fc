import { useTranslation } from 'react-i18next';

export type Language = 'ko' | 'en';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
