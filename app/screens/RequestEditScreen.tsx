import type { ReactElement } from 'react';
import { EditForm } from '@/components/edits/EditForm';
import { LoadFailure } from '@/components/ui/Blank';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Page } from '@/components/ui/Page';
import { useSpotDetail } from '@/hooks/spots/useSpotDetail';
import type { ScreenProps } from '@/constants/routes';

export function RequestEditScreen({ route }: ScreenProps<'RequestEdit'>): ReactElement {
  const { spot, failure, retry } = useSpotDetail(route.params.spotId);
  if (spot) return <EditForm key={spot.id} spot={spot} />;
  return <Page>{failure ? <LoadFailure failure={failure} onRetry={retry} /> : <LoadingCards />}</Page>;
}
