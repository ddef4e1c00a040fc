import { useTranslation } from 'react-i18next';
import { syncCatalogue, useCatalogue } from '@/catalogue/store';
import { useFavorites } from '@/hooks/visits/useFavorites';
import { useFinder } from '@/stores/finder';
import { failureText } from '@/utils/words/failureText';

export type Obstacle =
  | { kind: 'loading'; title: string }
  | { kind: 'empty'; title: string; hint: string }
  | { kind: 'failed'; title: string; hint: string; retry: () => void };

/** Why the filter has no answer to give. While there is an obstacle, no matches does not mean that nothing matches. */
export function useObstacle(): Obstacle | null {
  const { t } = useTranslation(['map', 'common']);
  const status = useCatalogue((state) => state.status);
  const hasSpots = useCatalogue((state) => state.spots.length > 0);
  const wantsFavorites = useFinder((state) => state.choices.favorites);
  const { known, failure, retry } = useFavorites();

  const loading: Obstacle = { kind: 'loading', title: t('common:loading') };
  if (status === 'loading') return loading;
  if (status === 'failed')
    return { kind: 'failed', title: t('notLoaded'), hint: t('notLoadedHint'), retry: () => void syncCatalogue() };
  if (!hasSpots) return { kind: 'empty', title: t('noSpots'), hint: t('noSpotsHint') };
  if (!wantsFavorites || known) return null;
  return failure ? { kind: 'failed', title: t('favoritesNotLoaded'), hint: failureText(failure), retry } : loading;
}
