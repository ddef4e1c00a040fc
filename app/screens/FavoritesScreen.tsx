import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SpotCard } from '@/components/spots/SpotCard';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/tokens';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useFavoriteList } from '@/hooks/visits/useFavorites';
import type { ScreenProps } from '@/constants/routes';
import { useSpot } from '@/catalogue/store';
import { usePosition } from '@/stores/position';

function FavoriteCard({ id }: { id: string }): ReactElement | null {
  const spot = useSpot(id);
  const fix = usePosition((state) => state.fix);
  return spot ? <SpotCard spot={spot} origin={fix} /> : null;
}

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation(['visits', 'spot']);
  const favorites = useFavoriteList();
  useCataloguePolling(useIsFocused());
  const toMap = { label: t('spot:toMap'), onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) };
  return (
    <Page scroll={false}>
      <Loaded read={favorites}>
        {(ids) => (
          <FlatList
            data={ids}
            keyExtractor={(id) => id}
            renderItem={({ item }) => <FavoriteCard id={item} />}
            contentContainerStyle={styles.cards}
            ListEmptyComponent={
              <Blank icon="heart-outline" title={t('noFavorites')} hint={t('noFavoritesHint')} action={toMap} />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { flexGrow: 1, padding: SPACE.lg } });
