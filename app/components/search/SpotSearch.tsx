import { formatPosition, type Position } from '@waterspot/core/geo/position';
import { reworded } from '@waterspot/core/search/reading/reading';
import { meaningOfEnter, type Suggestion } from '@waterspot/core/search/suggestions';
import { tidyQuery } from '@waterspot/core/search/words';
import type { SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showSpotNow, useCatalogue } from '@/catalogue/store';
import { useSuggestions } from '@/hooks/search/useSuggestions';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { rememberSearch } from '@/stores/recentSearches';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import type { SubmittedQuery } from '@/utils/finder/submittedQuery';
import { notify } from '@/utils/notify';
import { distinctName, pickedPlaceOf } from '@/utils/search/placeWords';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SuggestionList } from './SuggestionList';

interface Props {
  filter: SpotFilter;
  /** Where distances are measured from when the query names no place. */
  origin: Position | null;
  /** The query that narrows the map. The closed field says exactly this. */
  standingText: string;
  /** Sits at the closed field's right end. */
  trailing: ReactNode;
  /** Whether the suggestions show. The map closes them when it is touched, and hides its chips meanwhile. */
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onPickSpot: (spot: Spot) => void;
  onPickPlace: (place: PickedPlace) => void;
  onAsk: (query: SubmittedQuery) => void;
  /** Takes the standing query back. */
  onUndo: () => void;
  onClearFilter: () => void;
}

/** The server may know a spot that the catalogue has not heard of yet, and the map needs it for its pin. */
function inCatalogue(spot: Spot): Spot {
  const known = useCatalogue.getState().spots.find(({ id }) => id === spot.id);
  if (!known) showSpotNow(spot);
  return known ?? spot;
}

/** The field and, in the flow under it, its suggestions. The map screen gives it its place and side margins. */
export function SpotSearch(props: Props): ReactElement {
  const { filter, origin, standingText, trailing, open, onOpenChange, onAsk, onUndo } = props;
  const { t } = useTranslation('search');
  const language = useLanguage();
  // What is being typed, which is dropped when search closes.
  const [draft, setDraft] = useState<string | null>(null);
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (!open) setDraft(null);
  }
  const text = draft ?? standingText;
  const query = open ? tidyQuery(text) : '';
  const found = useSuggestions(query, filter, origin);
  const { reading } = found;

  function leave(remembered: string): void {
    rememberSearch(remembered);
    onOpenChange(false);
  }

  function pick(suggestion: Suggestion): void {
    if (suggestion.kind === 'spot') {
      leave(suggestion.spot.name);
      return props.onPickSpot(inCatalogue(suggestion.spot));
    }
    if (suggestion.kind === 'point') {
      const label = formatPosition(suggestion.point);
      leave(label);
      return props.onPickPlace({ ...suggestion.point, label, kind: 'point' });
    }
    const place = distinctName(suggestion.place, language);
    if (suggestion.kind === 'namesake') {
      const { part } = suggestion;
      return setDraft(reworded(reading, part, part.kind === 'near' ? t('nearWords', { place }) : place));
    }
    leave(place);
    // A province has no middle worth going to, so the map shows all of its spots.
    if (suggestion.place.kind === 'region')
      onAsk({ text: place, conditions: {}, origin: null, words: suggestion.place.name });
    else props.onPickPlace(pickedPlaceOf(suggestion.place, language));
  }

  function ask(): void {
    const { conditions, origin: from, words, deepestFirst, leftOut, guesses } = reading;
    // The closed field must not claim a word that narrows nothing.
    const asked = leftOut.length > 0 ? reworded(reading) : guesses.length > 0 ? reading.text : query;
    leave(asked);
    if (leftOut.length > 0) notify(t('leftOut', { words: leftOut.join(', ') }), 'info');
    const place = from === null || from === 'me' ? from : pickedPlaceOf(from, language);
    onAsk({ text: asked, conditions, origin: place, words, deepestFirst });
  }

  function submit(): void {
    if (query === '') {
      onUndo();
      return onOpenChange(false);
    }
    const meaning = meaningOfEnter(found);
    if (meaning === 'ask') ask();
    else if (meaning === 'showGuess') setDraft(reading.text);
    else if (meaning !== null) pick(meaning);
  }

  return (
    <View>
      <SearchField
        text={text}
        onTextChange={setDraft}
        onClear={() => (open ? setDraft('') : onUndo())}
        open={open}
        onOpenChange={onOpenChange}
        onSubmit={submit}
        trailing={trailing}
      />
      {open && query === '' && <RecentSearches onPick={setDraft} />}
      {query !== '' && (
        <SuggestionList
          found={found}
          onPick={pick}
          onReword={setDraft}
          onAsk={ask}
          onClearFilter={props.onClearFilter}
        />
      )}
    </View>
  );
}
