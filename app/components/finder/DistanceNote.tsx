import { isInKorea } from '@waterspot/core/geo/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import type { PickedPlace } from '@/utils/finder/pickedPlace';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { findPosition, usePosition } from '@/stores/position';
import { townText } from '@/utils/words/spotWords';

/** Says which place the list's distances are from or, without one, why it is sorted by name. */
export function DistanceNote({ place }: { place: PickedPlace | null }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const { fix, reason } = usePosition();

  const fromMe = fix && (isInKorea(fix) ? t('list.fromMe', { place: townText(fix, language) }) : t('list.fromAbroad'));
  const from = place ? t('list.fromPlace', { place: place.label }) : fromMe;
  if (from !== null) {
    return (
      <Txt variant="caption" tone="muted">
        {from}
      </Txt>
    );
  }
  const action =
    reason === 'denied' && Platform.OS !== 'web'
      ? { label: t('common:openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('common:retry'), onPress: () => void findPosition({ ask: true }) };
  return (
    <Notice icon="location-outline" text={t(`byName.${reason}`)} action={reason === 'waiting' ? undefined : action} />
  );
}
