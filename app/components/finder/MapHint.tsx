import { nearestTo, type Position } from '@waterspot/core/geo/position';
import type { FilterOutcome } from '@waterspot/core/spots/filter';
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
import { useObstacle } from '@/hooks/finder/useObstacle';
import { clearChoices } from '@/stores/finder';
import { focusMapOn } from '@/stores/mapFocus';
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
  outcome: FilterOutcome<Spot>;
  centre: Position;
  onMayMatch: () => void;
}

/** Stands on a map with no markers: says why, and offers the way out. */
export function MapHint({ outcome, centre, onMayMatch }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const obstacle = useObstacle();

  if (obstacle?.kind === 'failed')
    return <HintCard title={obstacle.title} text={t('common:retry')} icon="refresh" onPress={obstacle.retry} />;
  if (obstacle) {
    return (
      <View style={styles.card}>
        {obstacle.kind === 'loading' && <ActivityIndicator aria-hidden color={palette.accent} />}
        <Txt variant="label">{obstacle.title}</Txt>
      </View>
    );
  }
  const nearest = nearestTo(centre, outcome.matches);
  if (nearest) {
    const text = t('nearestMatch', {
      name: shownName(nearest.place, language),
      distance: formatDistance(nearest.metres),
    });
    return (
      <HintCard title={t('noneInView')} text={text} icon="arrow-forward" onPress={() => focusMapOn(nearest.place)} />
    );
  }
  if (outcome.mayMatch.length > 0) {
    const text = t('mayMatch.title', { total: outcome.mayMatch.length });
    return <HintCard title={t('mayMatch.noneCertain')} text={text} icon="list" onPress={onMayMatch} />;
  }
  return <HintCard title={t('noneAtAll')} text={t('showAll')} icon="close-circle-outline" onPress={clearChoices} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACE.md,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.surface,
  },
  words: { flexShrink: 1 },
}));
