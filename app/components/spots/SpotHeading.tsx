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
import { activityTags, crowdTags, standingTags } from './spotTags';

export function SpotHeading({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation(['spot', 'common']);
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
        {second !== null && (
          <Txt variant="heading" selectable>
            {second}
          </Txt>
        )}
        <View style={styles.where}>
          <Txt
            tone="muted"
            style={styles.shrink}
          >{`${t(`common:type.${spot.type}`)} · ${townText(spot, language)}`}</Txt>
          {away !== null && <Txt tone="accent">{away}</Txt>}
        </View>
      </View>
      <Tags tags={[...activityTags(spot), ...crowdTags(crowd, { sayNoReport: true }), ...standingTags(spot)]} />
      <SavedLine />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  where: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  shrink: { flexShrink: 1 },
});
