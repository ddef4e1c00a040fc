import { useNavigation } from '@react-navigation/native';
import { metresBetween, type Position } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZonesNear } from '@/catalogue/zones';
import { Icon } from '@/components/ui/Icon';
import { Tags } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { useCrowd } from '@/hooks/spots/useCrowd';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useFavoriteIds } from '@/hooks/visits/useFavorites';
import { formatDistance } from '@/utils/words/formatDistance';
import { secondName, shownName, townText } from '@/utils/words/spotWords';
import { SpotPicture } from './SpotPicture';
import { activityTags, crowdTags, factTags, standingTags, warningTags } from './spotTags';

interface Props {
  spot: Spot;
  /** Where its distance is measured from. */
  origin: Position | null;
  /** A last line, such as what is not known of the spot. */
  note?: string;
}

export const SpotCard = memo(function SpotCard({ spot, origin, note }: Props): ReactElement {
  const { t } = useTranslation(['common', 'spot']);
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const crowd = useCrowd(spot.id);
  const zones = useZonesNear(spot);
  const favorite = useFavoriteIds().has(spot.id);

  const name = shownName(spot, language);
  const hangul = secondName(spot, language);
  const distance = origin && formatDistance(metresBetween(origin, spot));
  const where = `${t(`type.${spot.type}`)} · ${townText(spot, language)}`;
  const tags = [
    ...warningTags(spot, zones),
    ...crowdTags(crowd, { sayNoReport: false }),
    ...activityTags(spot),
    ...factTags(spot),
    ...standingTags(spot),
  ];
  // In the order that they show, for voice control.
  const said = [name, distance, hangul, where, ...tags.map((tag) => tag.text), note, favorite && t('spot:favorite')];
  const label = said.filter(Boolean).join(', ');

  return (
    <Tap label={label} onPress={() => navigation.navigate('Spot', { id: spot.id })} style={styles.card}>
      <SpotPicture spot={spot} />
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={styles.named}>
            <Txt variant="name" style={styles.shrink}>
              {name}
            </Txt>
            {favorite && <Icon name="heart" size="sm" tone="accent" />}
          </View>
          {distance !== null && (
            <Txt variant="label" tone="accent">
              {distance}
            </Txt>
          )}
        </View>
        {hangul !== null && <Txt variant="caption">{hangul}</Txt>}
        <View style={styles.where}>
          <Icon name={spot.type} size="sm" tone={spot.type} />
          <Txt variant="caption" tone="muted" style={styles.shrink}>
            {where}
          </Txt>
        </View>
        <Tags tags={tags} />
        {note !== undefined && (
          <Txt variant="caption" tone="muted" style={styles.note}>
            {note}
          </Txt>
        )}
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
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.hair },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  named: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrink: { flexShrink: 1 },
  where: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.xs + SPACE.hair },
  note: { marginTop: SPACE.xs },
}));
