import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/tokens';
import { useLandscape } from '@/hooks/device/useLandscape';
import { themedStyles } from '@/hooks/ui/usePalette';

interface Props {
  index: number;
  total: number;
  /** Null on a photo. */
  playback: { playing: boolean; toggle: () => void } | null;
  onGoTo: (index: number) => void;
  onClose: () => void;
  /** Shown in the middle of the screen. */
  children?: ReactNode;
}

/** What floats over the viewer. Paging has buttons too, for those who cannot swipe. */
export function ViewerControls({ index, total, playback, onGoTo, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const landscape = useLandscape();
  const look = { tone: 'onFill', style: styles.pill } as const;
  return (
    <View style={[styles.over, useSafeAreaInsets()]}>
      <View style={styles.bar}>
        <IconButton label={t('common:close')} icon="close" onPress={onClose} {...look} />
        {landscape && (
          <IconButton
            label={t(landscape.held ? 'portrait' : 'landscape')}
            icon={landscape.held ? 'contract' : 'expand'}
            onPress={landscape.toggle}
            {...look}
          />
        )}
      </View>
      {children}
      <View style={[styles.bar, styles.centred]}>
        {playback && (
          <IconButton
            label={t(playback.playing ? 'pause' : 'play')}
            icon={playback.playing ? 'pause' : 'play'}
            onPress={playback.toggle}
            {...look}
          />
        )}
        {total > 1 && (
          <View style={[styles.pill, styles.pager]}>
            <IconButton
              label={t('previous')}
              icon="chevron-back"
              tone="onFill"
              disabled={index === 0}
              onPress={() => onGoTo(index - 1)}
            />
            <Txt variant="label" tone="onFill" aria-live="polite" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
              {`${index + 1} / ${total}`}
            </Txt>
            <IconButton
              label={t('next')}
              icon="chevron-forward"
              tone="onFill"
              disabled={index === total - 1}
              onPress={() => onGoTo(index + 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  over: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', padding: SPACE.md, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.md, pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  pill: { borderRadius: CORNER.round, backgroundColor: palette.stage },
  pager: { flexDirection: 'row', alignItems: 'center' },
}));
