import type { Position } from '@waterspot/core/geo/position';
import { listSuggestions, type Suggestion } from '@waterspot/core/search/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/ui/useLanguage';
import type { SuggestionState } from '@/hooks/search/useSuggestions';
import { describeSuggestion, suggestionKey } from './describeSuggestion';
import { CardBar, CardMessage, SuggestionCard } from './SuggestionCard';
import { SuggestionRow } from './SuggestionRow';

interface Props {
  /** A new query starts at the top of the list. */
  query: string;
  found: SuggestionState;
  origin: Position | null;
  onPick: (suggestion: Suggestion) => void;
  onShowAll: () => void;
  onClearFilter: () => void;
}

export function SuggestionList({ query, found, origin, onPick, onShowAll, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { hits, total, hiddenCount, point, lacking } = found;
  const suggestions = listSuggestions(found);
  const isEmpty = suggestions.length === 0 && hiddenCount === 0;
  const hidden = t(hits.length > 0 ? 'hidden' : 'allHidden', { total: hiddenCount });

  return (
    <SuggestionCard
      topFor={query}
      footer={
        <>
          {hiddenCount > 0 && <CardBar text={hidden} action={t('showHidden')} onPress={onClearFilter} />}
          {total > 1 && point === null && (
            <CardBar text={t('found', { total })} action={t('onMap')} onPress={onShowAll} />
          )}
        </>
      }
    >
      {suggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestionKey(suggestion)}
          {...describeSuggestion(suggestion, point ?? origin, language, t)}
          onPress={() => onPick(suggestion)}
        />
      ))}
      {total > hits.length && <CardMessage hint={t('more', { shown: hits.length, total })} />}
      {isEmpty && lacking === 'loading' && <CardMessage hint={t('loading')} />}
      {isEmpty && lacking === 'unreachable' && <CardMessage title={t('unreachable')} hint={t('unreachableHint')} />}
      {isEmpty && lacking === null && <CardMessage title={t('none')} hint={t('noneHint')} />}
    </SuggestionCard>
  );
}
