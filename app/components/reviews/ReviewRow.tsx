import { useNavigation } from '@react-navigation/native';
import type { Review } from '@waterspot/core/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteReview } from '@/api/reviews';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { noteOwnReview } from '@/hooks/spots/useReviews';
import { dropFormDraft } from '@/stores/formDrafts';
import { notify } from '@/utils/notify';
import { Stars } from './Stars';

export function ReviewRow({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, spotId, authorId, stars, text, mediaIds } = review;
  const remove = async (): Promise<void> => {
    await deleteReview(id);
    dropFormDraft(`review/${spotId}`);
    noteOwnReview(spotId, null);
    notify(t('deleted'));
  };
  return (
    <View style={styles.review}>
      <View style={styles.top}>
        <View style={styles.who}>
          <Byline item={review} />
          <Stars stars={stars} />
        </View>
        <ItemMenu
          target={{ type: 'review', id }}
          authorId={authorId}
          nickname={review.nickname}
          onEdit={() => navigation.navigate('WriteReview', { spotId })}
          onDelete={remove}
        />
      </View>
      {text !== '' && <Txt selectable>{text}</Txt>}
      <MediaStrip ids={mediaIds} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  review: { gap: SPACE.sm, padding: SPACE.lg, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  who: { flex: 1, gap: SPACE.xs },
}));
