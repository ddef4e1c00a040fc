import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotAction } from '@/components/spots/SpotAction';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { useFavorite } from '@/hooks/visits/useFavorites';

export function FavoriteAction({ spotId }: { spotId: string }): ReactElement {
  const { t } = useTranslation('visits');
  const asMember = useAsMember();
  const { on, set } = useFavorite(spotId);
  return (
    <SpotAction
      label={t('favorite')}
      icon={on ? 'heart' : 'heart-outline'}
      on={on}
      onPress={() => asMember(() => set(!on))}
    />
  );
}
