import { NEEDS, type Conditions } from '@waterspot/core/spots/filter';
import { useTranslation } from 'react-i18next';
import { useFinder } from '@/stores/finder';
import type { Choices } from '@/stores/savedFinder';
import { toggled } from '@/utils/toggled';
import { needText } from '@/utils/words/spotWords';

export type DepthRange = Pick<Conditions, 'minDepth' | 'maxDepth'>;
export const ANY_DEPTH: DepthRange = { minDepth: null, maxDepth: null };

export function useDepthText(): (range: DepthRange) => string {
  const { t } = useTranslation('map');
  return ({ minDepth: min, maxDepth: max }) =>
    t(min === null ? 'filter.atMost' : max === null ? 'filter.atLeast' : 'filter.between', { min, max });
}

export interface ChosenCondition {
  text: string;
  /** The change that switches it off. */
  off: Partial<Choices>;
}

/** Whatever is switched on behind the Filter button. */
export function useChosenConditions(): ChosenCondition[] {
  const { t } = useTranslation(['map', 'common']);
  const choices = useFinder((state) => state.choices);
  const depthText = useDepthText();
  const { types, minDepth, maxDepth } = choices;
  const hasDepth = minDepth !== null || maxDepth !== null;
  return [
    ...types.map((type) => ({ text: t(`common:type.${type}`), off: { types: toggled(types, type) } })),
    ...(hasDepth ? [{ text: `${t('filter.depth')} ${depthText(choices)}`, off: ANY_DEPTH }] : []),
    ...[...NEEDS, 'favorites' as const]
      .filter((name) => choices[name])
      .map((name) => ({ text: name === 'favorites' ? t('filter.favorites') : needText(name), off: { [name]: false } })),
  ];
}

/** Whether anything at all narrows the map. */
export function useIsNarrowed(): boolean {
  const beyondSheet = useFinder(({ choices, query }) => choices.activities.length > 0 || Boolean(query?.words));
  return useChosenConditions().length > 0 || beyondSheet;
}
