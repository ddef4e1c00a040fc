import type { Position } from '@waterspot/core/geo/position';
import { listSuggestions, meansMany, type Suggestion } from '@waterspot/core/search/suggestions';
import { tidyQuery } from '@waterspot/core/search/words';
import type { SpotFilter } from '@waterspot/core/spots/filter';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useSuggestions } from '@/hooks/search/useSuggestions';
import { showSpotNow, useCatalogue } from '@/catalogue/store';
import { rememberSearch } from '@/stores/recentSearches';
import { suggestionTitle } from './describeSuggestion';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SuggestionList } from './SuggestionList';
import type { PickedPlace } from '@/utils/finder/pickedPlace';

interface Props {
  filter: SpotFilter;
  /** Where distances are measured from, when known. */
  origin: Position | null;
  /** Sits at the field's right end: the type menu's pill. */
  trailing: ReactNode;
  /** Whether the suggestions show. The map closes them when it is touched, and hides its chips meanwhile. */
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onPickSpot: (spot: Spot) => void;
  onPickPlace: (place: PickedPlace) => void;
  /** Asks for every match of these words on the map, or with null for an end to that. */
  onShowAll: (words: string | null) => void;
  onClearFilter: () => void;
}

/** The server may know a spot that the catalogue has not heard of yet, and the map needs it for its pin. */
function inCatalogue(spot: Spot): Spot {
  const known = useCatalogue.getState().spots.find(({ id }) => id === spot.id);
  if (!known) showSpotNow(spot);
  return known ?? spot;
}

/** The field and, in the flow under it, its suggestions. The map screen gives it its place and side margins. */
export function SpotSearch({
  filter,
  origin,
  trailing,
  open,
  onOpenChange,
  onPickSpot,
  onPickPlace,
  onShowAll,
  onClearFilter,
}: Props): ReactElement {
  const language = useLanguage();
  const [text, setText] = useState('');
  const query = open ? tidyQuery(text) : '';
  const found = useSuggestions(query, filter, origin);

  function pick(suggestion: Suggestion | undefined): void {
    if (!suggestion) return;
    const label = suggestionTitle(suggestion, language);
    rememberSearch(label);
    onOpenChange(false);
    if (suggestion.kind === 'spot') return onPickSpot(inCatalogue(suggestion.spot));
    const { lat, lng } = suggestion.kind === 'town' ? suggestion.town : suggestion.point;
    onPickPlace({ lat, lng, label, kind: suggestion.kind });
  }

  function showAll(): void {
    rememberSearch(query);
    onOpenChange(false);
    onShowAll(query);
  }

  function type(typed: string): void {
    setText(typed);
    if (typed === '') onShowAll(null);
  }

  return (
    <View>
      <SearchField
        text={text}
        onTextChange={type}
        open={open}
        onOpenChange={onOpenChange}
        onSubmit={() => (meansMany(found) ? showAll() : pick(listSuggestions(found)[0]))}
        trailing={trailing}
      />
      {open && query === '' && <RecentSearches onPick={setText} />}
      {query !== '' && (
        <SuggestionList
          query={query}
          found={found}
          origin={origin}
          onPick={pick}
          onShowAll={showAll}
          onClearFilter={onClearFilter}
        />
      )}
    </View>
  );
}
