import { useNavigation } from '@react-navigation/native';
import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomModal } from '@/components/ui/BottomModal';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { useServerConfig } from '@/hooks/accounts/useServerConfig';
import { shareSpot } from '@/utils/device/shareSpot';

export function ShareMenu({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  const navigation = useNavigation();
  const asMember = useAsMember();
  const publicUrl = useServerConfig()?.publicUrl;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const toBoard = (): void => {
    close();
    asMember(() => navigation.navigate('WritePost', { spotId: spot.id }));
  };
  return (
    <>
      <IconButton label={t('share')} icon="share-outline" onPress={() => setOpen(true)} />
      {open && (
        <BottomModal title={t('share')} padded={false} onClose={close}>
          {/* iOS drops a share sheet whose presenter is closing, so the menu waits for it. */}
          <Row
            label={t('shareOutside')}
            icon="share-social-outline"
            onPress={() => void shareSpot(spot, publicUrl).finally(close)}
          />
          <Row label={t('shareToBoard')} icon="reader-outline" onPress={toBoard} />
        </BottomModal>
      )}
    </>
  );
}
