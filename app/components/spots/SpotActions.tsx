import { useNavigation } from '@react-navigation/native';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FavoriteAction } from '@/components/visits/FavoriteAction';
import { SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { SpotAction } from './SpotAction';

export function SpotActions({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  const navigation = useNavigation();
  const asMember = useAsMember();
  const open = (screen: 'Headcount' | 'Reserve' | 'RequestEdit') => () =>
    asMember(() => navigation.navigate(screen, { spotId: spot.id }));
  return (
    <View style={styles.actions}>
      <FavoriteAction spotId={spot.id} />
      <SpotAction label={t('reportHeadcount')} icon="people-outline" onPress={open('Headcount')} />
      {spot.type === 'valley' && <SpotAction label={t('reserve')} icon="calendar-outline" onPress={open('Reserve')} />}
      <SpotAction label={t('requestEdit')} icon="create-outline" onPress={open('RequestEdit')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
