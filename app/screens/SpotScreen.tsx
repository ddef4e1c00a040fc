import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiFailure } from '@/api/http';
import { SpotHeading } from '@/components/spots/SpotHeading';
import { SpotInfo } from '@/components/spots/SpotInfo';
import { DirectionsSheet } from '@/components/trip/DirectionsSheet';
import { Blank, LoadFailure } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Band, Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/tokens';
import { useCataloguePolling } from '@/hooks/useCataloguePolling';
import { useServerConfig } from '@/hooks/useServerConfig';
import { useSpotDetail } from '@/hooks/useSpotDetail';
import type { ScreenProps } from '@/navigation/routes';
import { focusMapOn } from '@/stores/mapFocus';
import { shareSpot } from '@/utils/shareSpot';

export function SpotScreen({ route, navigation }: ScreenProps<'Spot'>): ReactElement {
  const { t } = useTranslation('spot');
  const { spot, failure, retry } = useSpotDetail(route.params.id);
  const publicUrl = useServerConfig()?.publicUrl;
  const [directing, setDirecting] = useState(false);
  useCataloguePolling(useIsFocused());

  useLayoutEffect(() => {
    if (!spot) return;
    navigation.setOptions({
      title: spot.name,
      headerTitle: t('title'),
      headerRight: () => (
        <IconButton label={t('share')} icon="share-outline" onPress={() => void shareSpot(spot, publicUrl)} />
      ),
    });
  }, [navigation, spot, publicUrl, t]);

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
      <SpotHeading spot={spot} />
      <Band />
      <SpotInfo spot={spot} />
      {directing && <DirectionsSheet spot={spot} onClose={() => setDirecting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
