import { useSpot } from '@/catalogue/store';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { shownName } from '@/utils/words/spotWords';

/** As the spot's page has it. Undefined for a spot that is not on this phone's map. */
export function useSpotName(id: string | null): string | undefined {
  const language = useLanguage();
  const spot = useSpot(id);
  return spot && shownName(spot, language);
}
