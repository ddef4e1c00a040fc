import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { SheetStop } from '@/utils/finder/layout';
import type { ListScope } from '@/utils/finder/listRows';

export interface FinderSheet {
  stop: SheetStop;
  setStop: (stop: SheetStop) => void;
  scope: ListScope;
  /** Whether search's suggestions hang open. The sheet makes way for them, and then returns to `stop`. */
  searching: boolean;
  setSearching: (searching: boolean) => void;
  /** Opens the list, or leaves it as high as it is. */
  showList: (scope: ListScope) => void;
  /** Shows the list and the map together. */
  showBoth: (scope: ListScope) => void;
  /** Makes sure that the map can be seen, and leaves a folded list folded. */
  showMap: (scope: ListScope) => void;
}

/** How high the list stands, what it lists, and whether search is open over it. */
export function useFinderSheet(): FinderSheet {
  const [stop, setStop] = useState<SheetStop>('folded');
  const [scope, setScope] = useState<ListScope>('near');
  const [searching, setSearchOpen] = useState(false);

  const setSearching = (open: boolean): void => {
    if (!open) Keyboard.dismiss();
    setSearchOpen(open);
  };
  const restingAt = (next: SheetStop) => (nextScope: ListScope) => {
    setSearching(false);
    setScope(nextScope);
    setStop(next);
  };
  return {
    stop,
    setStop: (next) => {
      // The sheet reports its own folding for search as it would a drag.
      if (searching && next === 'folded') return;
      if (searching) setSearching(false);
      setStop(next);
    },
    scope,
    searching,
    setSearching,
    showList: restingAt(stop === 'folded' ? 'half' : stop),
    showBoth: restingAt('half'),
    showMap: restingAt(stop === 'full' ? 'half' : stop),
  };
}
