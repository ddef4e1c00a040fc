import { useNavigation } from '@react-navigation/native';
import { metresBetween, type Position } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tags } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { useCrowd } from '@/hooks/spots/useCrowd';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { formatDistance } from '@/utils/words/formatDistance';
import { secondName, townText } from '@/utils/words/spotWords';
import { SpotPicture } from './SpotPicture';
import { activityTags, crowdTags, riskTags, standingTags } from './spotTags';

export const SpotCard = memo(function SpotCard({
  spot,
  origin,
}: {
  spot: Spot;
  origin: Position | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const crowd = useCrowd(spot.id);

  const second = secondName(spot, language);
  const distance = origin && formatDistance(metresBetween(origin, spot));
  const where = `${t(`type.${spot.type}`)} · ${townText(spot, language)}`;
  const tags = [
    ...riskTags(spot),
    ...crowdTags(crowd, { sayNoReport: false }),
    ...activityTags(spot),
    ...standingTags(spot),
  ];
  const label = [spot.name, distance, second, where, ...tags.map((tag) => tag.text)].filter(Boolean).join(', ');

  return (
    <Tap label={label} onPress={() => navigation.navigate('Spot', { id: spot.id })} style={styles.card}>
      <SpotPicture spot={spot} />
      <View style={styles.body}>
        <View style={styles.top}>
          <Txt variant="name" style={styles.name}>
            {spot.name}
          </Txt>
          {distance !== null && (
            <Txt variant="label" tone="accent">
              {distance}
            </Txt>
          )}
        </View>
        {second !== null && <Txt variant="caption">{second}</Txt>}
        <Txt variant="caption" tone="muted" style={styles.where}>
          {where}
        </Txt>
        <Tags tags={tags} />
      </View>
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    marginBottom: SPACE.sm,
    overflow: 'hidden',
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1 },
  where: { marginBottom: SPACE.xs },
}));
