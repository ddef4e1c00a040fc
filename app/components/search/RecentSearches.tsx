import { romanName } from '@waterspot/core/search/romanName';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { forgetSearches, useRecentSearches } from '@/stores/recentSearches';
import { CardBar, CardMessage, SuggestionCard } from './SuggestionCard';
import { SuggestionRow } from './SuggestionRow';

/** What the card shows before anything is typed. */
export function RecentSearches({ onPick }: { onPick: (text: string) => void }): ReactElement {
  const { t } = useTranslation('search');
  const inEnglish = useLanguage() === 'en';
  const texts = useRecentSearches((state) => state.texts);
  return (
    <SuggestionCard>
      {texts.length === 0 ? (
        <CardMessage hint={t('tips')} />
      ) : (
        <CardBar text={t('recent')} action={t('forget')} onPress={forgetSearches} />
      )}
      {texts.map((text) => (
        <SuggestionRow
          key={text}
          icon="time-outline"
          title={text}
          reading={inEnglish && romanName(text) !== text ? romanName(text) : undefined}
          onPress={() => onPick(text)}
        />
      ))}
    </SuggestionCard>
  );
}
