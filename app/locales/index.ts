import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { board } from './board';
import { chat } from './chat';
import { common } from './common';
import { credits } from './credits';
import { edits } from './edits';
import { map } from './map';
import { markers } from './markers';
import { media } from './media';
import { moderation } from './moderation';
import { reviews } from './reviews';
import { search } from './search';
import { sending } from './sending';
import { spot } from './spot';
import { spotForm } from './spotForm';
import { trip } from './trip';
import { visits } from './visits';
import { weather } from './weather';
import { yesNo } from './yesNo';
import { zones } from './zones';

const WORDS = {
  accounts,
  alerts,
  board,
  chat,
  common,
  credits,
  edits,
  map,
  markers,
  media,
  moderation,
  reviews,
  search,
  sending,
  spot,
  spotForm,
  trip,
  visits,
  weather,
  yesNo,
  zones,
};

type Subject = keyof typeof WORDS;
export const SUBJECTS = Object.keys(WORDS) as Subject[];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [S in Subject]: (typeof WORDS)[S]['en'] };
  }
}

const inLanguage = (language: 'en' | 'ko') =>
  Object.fromEntries(SUBJECTS.map((subject) => [subject, WORDS[subject][language]]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: inLanguage('en'), ko: inLanguage('ko') },
  initAsync: false,
  // React never reads a string as markup, so escaping here would only garble names.
  interpolation: { escapeValue: false },
});
