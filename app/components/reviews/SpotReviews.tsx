import { useNavigation } from '@react-navigation/native';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { useOwnReview, useReviews } from '@/hooks/spots/useReviews';
import { ReviewRow } from './ReviewRow';

export function SpotReviews({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const asMember = useAsMember();
  const reviews = useReviews(spot.id);
  const own = useOwnReview(spot.id).data;
  const write = (): void => asMember(() => navigation.navigate('WriteReview', { spotId: spot.id }));
  return (
    <PagedList
      inline
      read={reviews}
      header={
        <Button
          kind="secondary"
          icon="star-outline"
          label={t(own ? 'edit' : 'write')}
          onPress={write}
          style={styles.write}
        />
      }
      row={(review) => <ReviewRow review={review} />}
      empty={<Blank icon="chatbubble-outline" title={t('none')} hint={t('noneHint')} />}
    />
  );
}

const styles = StyleSheet.create({ write: { margin: SPACE.lg } });
