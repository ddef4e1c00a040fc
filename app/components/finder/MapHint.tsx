import { nearestTo, type Position } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';
import { syncCatalogue, useCatalogue } from '@/catalogue/store';
import { clearChoices } from '@/stores/finder';
import { formatDistance } from '@/utils/words/formatDistance';
import { shownName } from '@/utils/words/spotWords';

function HintCard({
  title,
  text,
  icon,
  onPress,
}: {
  title: string;
  text: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tap label={`${title}. ${text}`} onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <Txt variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {title}
        </Txt>
        <Txt variant="label" tone="accent" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {text}
        </Txt>
      </View>
      <Icon name={icon} tone="accent" />
    </Tap>
  );
}

interface Props {
  matches: readonly Spot[];
  centre: Position;
  onGo: (spot: Spot) => void;
}

/** Stands on a map with no markers: says why, and offers the way out. */
export function MapHint({ matches, centre, onGo }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const status = useCatalogue((state) => state.status);
  const hasSpots = useCatalogue((state) => state.spots.length > 0);

  if (status === 'failed')
    return (
      <HintCard title={t('notLoaded')} text={t('common:retry')} icon="refresh" onPress={() => void syncCatalogue()} />
    );
  if (!hasSpots) {
    return (
      <View style={styles.card}>
        {status === 'loading' && <ActivityIndicator aria-hidden color={palette.accent} />}
        <Txt variant="label">{status === 'loading' ? t('common:loading') : t('noSpots')}</Txt>
      </View>
    );
  }
  const nearest = nearestTo(centre, matches);
  if (!nearest)
    return <HintCard title={t('noneAtAll')} text={t('showAll')} icon="close-circle-outline" onPress={clearChoices} />;
  const text = t('nearestMatch', {
    name: shownName(nearest.place, language),
    distance: formatDistance(nearest.metres),
  });
  return <HintCard title={t('noneInView')} text={text} icon="arrow-forward" onPress={() => onGo(nearest.place)} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.surface,
  },
  words: { flexShrink: 1 },
}));
