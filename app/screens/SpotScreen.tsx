import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiFailure } from '@/api/http';
import { MediaHero } from '@/components/media/MediaHero';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { ShareMenu } from '@/components/spots/ShareMenu';
import { SpotActions } from '@/components/spots/SpotActions';
import { SpotHeading } from '@/components/spots/SpotHeading';
import { SpotTabs } from '@/components/spots/SpotTabs';
import { DirectionsSheet } from '@/components/trip/DirectionsSheet';
import { Blank, LoadFailure } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Notice } from '@/components/ui/Notice';
import { Band, Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/tokens';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useSpotDetail } from '@/hooks/spots/useSpotDetail';
import type { ScreenProps } from '@/constants/routes';
import { focusMapOn } from '@/stores/mapFocus';

export function SpotScreen({ route, navigation }: ScreenProps<'Spot'>): ReactElement {
  const { t } = useTranslation(['spot', 'common']);
  const { spot, hidden, failure, retry } = useSpotDetail(route.params.id);
  const [directing, setDirecting] = useState(false);
  useCataloguePolling(useIsFocused());

  useLayoutEffect(() => {
    if (!spot) return;
    navigation.setOptions({
      title: spot.name,
      headerTitle: t('title'),
      headerRight: () => (
        <View style={styles.menus}>
          <ShareMenu spot={spot} />
          <ItemMenu target={{ type: 'spot', id: spot.id }} authorId={null} />
        </View>
      ),
    });
  }, [navigation, spot, t]);

  const toMap = (): void => navigation.popTo('Tabs', { screen: 'Map' });
  if (!spot) {
    const gone = failure instanceof ApiFailure && failure.status === 404;
    return (
      <Page>
        {gone && (
          <Blank
            icon="map-outline"
            title={t('gone')}
            hint={t('goneHint')}
            action={{ label: t('toMap'), onPress: toMap }}
          />
        )}
        {!gone && (failure ? <LoadFailure failure={failure} onRetry={retry} /> : <LoadingCards />)}
      </Page>
    );
  }

  const showOnMap = (): void => {
    focusMapOn(spot);
    toMap();
  };
  const footer = (
    <View style={styles.footer}>
      <Button kind="secondary" icon="map-outline" label={t('showOnMap')} onPress={showOnMap} style={styles.grow} />
      <Button icon="navigate" label={t('directions')} onPress={() => setDirecting(true)} style={styles.grow} />
    </View>
  );
  return (
    <Page padded={false} footer={footer}>
      {hidden && <Notice tone="danger" icon="eye-off-outline" title={t('common:hidden')} text={t('hiddenNote')} />}
      <MediaHero ids={spot.mediaIds} />
      <SpotHeading spot={spot} />
      <SpotActions spot={spot} />
      <Band />
      <SpotTabs spot={spot} />
      {directing && <DirectionsSheet spot={spot} onClose={() => setDirecting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  menus: { flexDirection: 'row' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
