import { isInBox, type Box } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import { Blank } from '@/components/ui/Blank';
import { useListedSpots, type ListScope } from '@/hooks/finder/useListedSpots';
import { clearChoices, useFinder } from '@/stores/finder';
import { usePosition } from '@/stores/position';
import { DistanceNote } from './DistanceNote';
import { SpotList } from './SpotList';

interface Props {
  matches: readonly Spot[];
  scope: ListScope;
  box: Box;
  /** A place picked in search. While it is in view, "In this area" measures from it. */
  place: PickedPlace | null;
  heightBelowScreen: number | null;
  onScope: (scope: ListScope) => void;
}

/** The list for one scope. It follows the markers a moment later, so that sorting and cards never hold them up. */
export function ScopedList({ matches, scope, box, place, heightBelowScreen, onScope }: Props): ReactElement {
  const { t } = useTranslation('map');
  const fix = usePosition((state) => state.fix);
  const choices = useFinder((state) => state.choices);
  const shownBox = useDeferredValue(box);
  const from = scope === 'area' && place && isInBox(shownBox, place) ? place : null;
  const origin = from ?? fix;
  const spots = useListedSpots(useDeferredValue(matches), scope, shownBox, origin);

  const noMatch =
    matches.length > 0 ? (
      <Blank
        icon="map-outline"
        title={t('noneInView')}
        action={{ label: t('list.showEverywhere'), onPress: () => onScope('near') }}
      />
    ) : (
      <Blank
        icon="funnel-outline"
        title={t('noneAtAll')}
        hint={t('noneAtAllHint')}
        action={{ label: t('showAll'), onPress: clearChoices }}
      />
    );
  const question = JSON.stringify([choices, scope === 'area' ? shownBox : scope]);
  return (
    <SpotList
      spots={spots}
      origin={origin}
      question={question}
      note={<DistanceNote place={from} />}
      noMatch={noMatch}
      heightBelowScreen={heightBelowScreen}
    />
  );
}
