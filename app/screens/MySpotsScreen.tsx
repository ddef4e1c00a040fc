import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fetchOwnSpots, OWN_SPOTS_KEY } from '@/api/memberSpots';
import { SpotCard } from '@/components/spots/SpotCard';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/tokens';
import { usePaged } from '@/hooks/ui/usePaged';
import type { ScreenProps } from '@/constants/routes';
import { usePosition } from '@/stores/position';

export function MySpotsScreen({ navigation }: ScreenProps<'MySpots'>): ReactElement {
  const { t } = useTranslation(['spotForm', 'common']);
  const read = usePaged(OWN_SPOTS_KEY, fetchOwnSpots);
  const origin = usePosition((state) => state.fix);
  const add = { label: t('add'), onPress: () => navigation.navigate('AddSpot') };
  return (
    <Page scroll={false}>
      <PagedList
        read={read}
        empty={<Blank icon="location-outline" title={t('none')} hint={t('noneHint')} action={add} />}
        row={(spot) => (
          <View style={styles.row}>
            {spot.hidden && <Tag text={t('common:hidden')} icon="eye-off-outline" tone="danger" />}
            <SpotCard spot={spot} origin={origin} />
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs } });
