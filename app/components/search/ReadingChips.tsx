import { reworded, type Part, type Reading } from '@waterspot/core/search/reading/reading';
import { NEEDS } from '@waterspot/core/spots/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RemovableChip } from '@/components/finder/RemovableChip';
import { SPACE } from '@/constants/tokens';
import { ANY_DEPTH, useDepthText } from '@/hooks/finder/useChosenConditions';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { distinctName, placeName } from '@/utils/search/placeWords';
import { needText } from '@/utils/words/spotWords';

function usePartText(): (part: Part) => string {
  const { t } = useTranslation(['search', 'map', 'common']);
  const language = useLanguage();
  const depthText = useDepthText();
  return (part) => {
    if (part.kind === 'name') return t('named', { text: part.text });
    if (part.kind === 'near')
      return part.place ? t('near', { place: distinctName(part.place, language) }) : t('nearMe');
    if (part.kind === 'within') {
      const places = new Set(part.places.map((place) => placeName(place, language)));
      return [...places, ...part.coasts.map((coast) => t(`coast.${coast}`))].join(', ');
    }
    const { types = [], activities = [], minDepth, maxDepth } = part.conditions;
    const hasDepth = (minDepth ?? maxDepth) !== undefined;
    return [
      ...types.map((type) => t(`common:type.${type}`)),
      ...activities.map((activity) => t(`common:activity.${activity}`)),
      ...(hasDepth ? [`${t('map:filter.depth')} ${depthText({ ...ANY_DEPTH, ...part.conditions })}`] : []),
      ...(part.deepestFirst ? [t('map:sort.deepest')] : []),
      ...NEEDS.filter((need) => part.conditions[need]).map(needText),
    ].join(', ');
  };
}

interface Props {
  reading: Reading;
  onReword: (text: string) => void;
}

/** What a query was read as. A tap takes that part out of it. */
export function ReadingChips({ reading, onReword }: Props): ReactElement | null {
  const { t } = useTranslation('search');
  const partText = usePartText();
  if (reading.parts.every(({ kind }) => kind === 'name')) return null;
  return (
    <View role="group" aria-label={t('understood')} style={styles.chips}>
      {reading.parts.map((part, at) => (
        <RemovableChip key={at} text={partText(part)} onPress={() => onReword(reworded(reading, part))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, paddingHorizontal: SPACE.md },
});
