import { useNavigation } from '@react-navigation/native';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZonesNear } from '@/catalogue/zones';
import { Notice } from '@/components/ui/Notice';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { isDanger } from '@/utils/words/spotWords';
import { factNames, missingFacts } from './knownFacts';

/** Everything that is not known, in one line. */
export function UnknownFacts({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation('spot');
  const navigation = useNavigation();
  const asMember = useAsMember();
  const warned = useZonesNear(spot).length > 0 || spot.cautions.some(isDanger);
  const hazards = spot.hazards === null && t(warned ? 'unknown.otherHazards' : 'factNames.hazards');
  const names = [hazards, factNames(missingFacts(spot))].filter(Boolean).join(', ');
  if (names === '') return null;
  const tell = (): void => asMember(() => navigation.navigate('RequestEdit', { spotId: spot.id }));
  return (
    <Notice
      icon="help-circle-outline"
      text={[t('unknown.line', { names }), ...(hazards && !warned ? [t('unknown.notSafe')] : [])].join(' ')}
      action={{ label: t('unknown.tell'), onPress: tell }}
    />
  );
}
