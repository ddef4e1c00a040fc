import type { Language } from '@waterspot/core/places/locality';
import { useTranslation } from 'react-i18next';

export type { Language };

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
