import { mediaKind } from '@waterspot/core/media/rules';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { ViewerControls } from '@/components/media/ViewerControls';
import { ViewerPage } from '@/components/media/ViewerPage';
import { Measured } from '@/components/ui/Measured';
import { Notice } from '@/components/ui/Notice';
import { themedStyles } from '@/hooks/ui/usePalette';
import type { ScreenProps } from '@/constants/routes';

export function ViewerScreen({ route: { params }, navigation }: ScreenProps<'Viewer'>): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(params.index);
  const [playing, setPlaying] = useState(true);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const [tries, setTries] = useState(0);
  const shownId = params.ids[index]!;
  const retry = (): void => {
    setFailedIds([]);
    setTries(tries + 1);
  };

  return (
    <View style={styles.stage}>
      <StatusBar hidden />
      <Measured style={styles.pages}>
        {(stage) => (
          <Gallery
            ref={gallery}
            data={[...params.ids]}
            initialIndex={params.index}
            windowSize={3}
            tapOnEdgeToItem={false}
            keyExtractor={(id) => `${id}/${tries}`}
            onIndexChange={setIndex}
            renderItem={(id) => (
              <ViewerPage
                id={id}
                stage={stage}
                playing={playing && id === shownId}
                onError={() => setFailedIds((ids) => [...ids, id])}
              />
            )}
          />
        )}
      </Measured>
      <ViewerControls
        index={index}
        total={params.ids.length}
        playback={mediaKind(shownId) === 'video' ? { playing, toggle: () => setPlaying(!playing) } : null}
        onGoTo={(next) => gallery.current?.setIndex(next)}
        onClose={navigation.goBack}
      >
        {failedIds.includes(shownId) && (
          <Notice text={t('notShown')} action={{ label: t('common:retry'), onPress: retry }} />
        )}
      </ViewerControls>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, backgroundColor: palette.stage },
  // Its own stacking context keeps the gallery's gesture layer under the controls.
  pages: { flex: 1, zIndex: 0 },
}));
