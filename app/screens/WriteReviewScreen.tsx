import type { ReactElement } from 'react';
import { ReviewForm } from '@/components/reviews/ReviewForm';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Page } from '@/components/ui/Page';
import { useOwnReview } from '@/hooks/spots/useReviews';
import type { ScreenProps } from '@/constants/routes';

export function WriteReviewScreen({ route, navigation }: ScreenProps<'WriteReview'>): ReactElement {
  const { spotId } = route.params;
  const { data, isFetched, refetch } = useOwnReview(spotId);
  if (!isFetched) {
    return (
      <Page>
        <LoadingCards />
      </Page>
    );
  }
  // The form opens without a signal too, so that a draft can be written at the spot.
  return <ReviewForm spotId={spotId} earlier={data} onReload={() => void refetch()} onLeave={navigation.goBack} />;
}
