import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

export function LoadingCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.cards, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { gap: SPACE.sm, padding: SPACE.lg },
  card: { height: SIZE.picture, borderRadius: CORNER.md, backgroundColor: palette.sunken },
}));
