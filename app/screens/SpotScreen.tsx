import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiFailure } from '@/api/http';
import { MediaHero } from '@/components/media/MediaHero';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { ShareMenu } from '@/components/spots/ShareMenu';
import { SpotActions } from '@/components/spots/SpotActions';
import { SpotFacts } from '@/components/spots/SpotFacts';
import { SpotFooter } from '@/components/spots/SpotFooter';
import { SpotHeading } from '@/components/spots/SpotHeading';
import { SpotTabs } from '@/components/spots/SpotTabs';
import { SpotWarnings } from '@/components/spots/SpotWarnings';
import { UnknownFacts } from '@/components/spots/UnknownFacts';
import { DirectionsSheet } from '@/components/trip/DirectionsSheet';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import { SosButton } from '@/components/trip/SosButton';
import { Blank, LoadFailure } from '@/components/ui/Blank';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Notice } from '@/components/ui/Notice';
import { Band, Page } from '@/components/ui/Page';
import { SIZE, SPACE } from '@/constants/tokens';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useSpotDetail } from '@/hooks/spots/useSpotDetail';
import { useLanguage } from '@/hooks/ui/useLanguage';
import type { ScreenProps } from '@/constants/routes';
import { focusMapOn, highlightSpot } from '@/stores/mapFocus';
import { shownName } from '@/utils/words/spotWords';

/** The browser's header leaves a title room for one button, and this one has two. Phones lay it out themselves. */
const ROOM_FOR_MENUS = { headerTitleContainerStyle: { paddingEnd: SIZE.target } };

export function SpotScreen({ route, navigation }: ScreenProps<'Spot'>): ReactElement {
  const { t } = useTranslation(['spot', 'common']);
  const { spot, hidden, failure, retry } = useSpotDetail(route.params.id);
  const language = useLanguage();
  const [directing, setDirecting] = useState(false);
  const focused = useIsFocused();
  useCataloguePolling(focused);

  const id = spot?.id;
  useEffect(() => {
    if (focused && id !== undefined) highlightSpot(id);
  }, [focused, id]);

  useLayoutEffect(() => {
    if (!spot) return navigation.setOptions({ headerRight: undefined });
    navigation.setOptions({
      ...ROOM_FOR_MENUS,
      title: shownName(spot, language),
      headerRight: () => (
        <View style={styles.menus}>
          <ShareMenu spot={spot} />
          <ItemMenu target={{ type: 'spot', id: spot.id }} authorId={null} />
        </View>
      ),
    });
  }, [navigation, spot, language]);

  const toMap = (): void => navigation.popTo('Tabs', { screen: 'Map' });
  if (!spot) {
    const gone = failure instanceof ApiFailure && failure.status === 404;
    return (
      <Page footer={<SosButton />}>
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
  return (
    <Page padded={false} footer={<SpotFooter onShowOnMap={showOnMap} onDirections={() => setDirecting(true)} />}>
      {hidden && <Notice tone="danger" icon="eye-off-outline" title={t('common:hidden')} text={t('hiddenNote')} />}
      <MediaHero ids={spot.mediaIds} />
      <View style={styles.summary}>
        <FirstLaunchNotice />
        <SpotHeading spot={spot} />
        <SpotWarnings spot={spot} />
        <SpotFacts spot={spot} />
        <UnknownFacts spot={spot} />
      </View>
      <SpotActions spot={spot} />
      <Band />
      <SpotTabs spot={spot} />
      {directing && <DirectionsSheet spot={spot} onClose={() => setDirecting(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  menus: { flexDirection: 'row' },
  summary: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
