import { listSuggestions, type Suggestion } from '@waterspot/core/search/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SuggestionState } from '@/hooks/search/useSuggestions';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { placeName } from '@/utils/search/placeWords';
import { describeSuggestion, suggestionKey } from './describeSuggestion';
import { ReadingChips } from './ReadingChips';
import { ReadingNotes } from './ReadingNotes';
import { CardBar, CardMessage, SuggestionCard } from './SuggestionCard';
import { SuggestionRow } from './SuggestionRow';

interface Props {
  found: SuggestionState;
  onPick: (suggestion: Suggestion) => void;
  onReword: (text: string) => void;
  onAsk: () => void;
  onClearFilter: () => void;
}

export function SuggestionList({ found, onPick, onReword, onAsk, onClearFilter }: Props): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { query, hits, total, hiddenCount, point, reading, order, destinations, lacking } = found;
  const suggestions = listSuggestions(found);
  const isEmpty = suggestions.length === 0 && hiddenCount === 0;
  // A place alone has its own row, and nothing more to explain or to ask for.
  const isPlaceAlone = destinations.places.length > 0 && reading.parts.length > 0;
  // No chip says that a town which the spots are kept within is also measured from.
  const { origin, parts } = reading;
  const from =
    origin &&
    origin !== 'me' &&
    parts.every(({ kind }) => kind !== 'near') &&
    t('from', { place: placeName(origin, language) });
  // A type or an activity is never unknown.
  const asksForFacts = Object.keys(reading.conditions).some((group) => group !== 'types' && group !== 'activities');

  return (
    <SuggestionCard
      topFor={query}
      footer={
        total > 1 && point === null && !isPlaceAlone ? (
          <CardBar
            text={[t('found', { total }), from].filter(Boolean).join(' · ')}
            action={t('onMap')}
            onPress={onAsk}
          />
        ) : null
      }
    >
      {!isPlaceAlone && <ReadingChips reading={reading} onReword={onReword} />}
      <ReadingNotes reading={reading} lacksPosition={reading.origin === 'me' && order.from === null} />
      {suggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestionKey(suggestion)}
          {...describeSuggestion(suggestion, order.from, language, t)}
          onPress={() => onPick(suggestion)}
        />
      ))}
      {total > hits.length && !isPlaceAlone && <CardMessage hint={t('more', { shown: hits.length, total })} />}
      {hiddenCount > 0 && (
        <CardBar
          text={t(total > 0 ? 'hidden' : 'allHidden', { total: hiddenCount })}
          action={t('showHidden')}
          onPress={onClearFilter}
        />
      )}
      {isEmpty && lacking === 'loading' && <CardMessage hint={t('loading')} />}
      {isEmpty && lacking === 'unreachable' && <CardMessage title={t('unreachable')} hint={t('unreachableHint')} />}
      {isEmpty && lacking === null && !asksForFacts && <CardMessage title={t('none')} hint={t('noneHint')} />}
      {isEmpty && lacking === null && asksForFacts && (
        <CardBar text={t('noneCertain')} action={t('seeMayMatch')} onPress={onAsk} />
      )}
    </SuggestionCard>
  );
}
