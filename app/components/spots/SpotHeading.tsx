import { metresBetween } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SavedLine } from '@/components/finder/SavedLine';
import { Tags } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useCrowd } from '@/hooks/spots/useCrowd';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { usePosition } from '@/stores/position';
import { formatDistance } from '@/utils/words/formatDistance';
import { secondName, shownName, townText } from '@/utils/words/spotWords';
import { activityTags, crowdTags, standingTags, typeTag } from './spotTags';

export function SpotHeading({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  const language = useLanguage();
  const fix = usePosition((state) => state.fix);
  const crowd = useCrowd(spot.id);
  const second = secondName(spot, language);
  const away = fix && t('away', { distance: formatDistance(metresBetween(fix, spot)) });
  return (
    <View style={styles.heading}>
      <View>
        <Txt variant="title" role="heading" selectable>
          {shownName(spot, language)}
        </Txt>
        {second !== null && <Txt variant="name">{second}</Txt>}
        <Txt tone="muted">{[townText(spot, language), away].filter(Boolean).join(' · ')}</Txt>
      </View>
      <Tags tags={[typeTag(spot), ...activityTags(spot)]} />
      <Tags tags={[...crowdTags(crowd, { sayNoReport: true }), ...standingTags(spot)]} />
      <SavedLine />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.sm, padding: SPACE.lg } });
