import { REVIEW_LIMITS } from '@waterspot/core/reviews/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';

const SCALE = Array.from({ length: REVIEW_LIMITS.stars }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: 'sm' | 'xl' }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} tone={lit ? 'accent' : 'outline'} />;
}

export function Stars({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View accessible role="img" aria-label={t('stars', { stars })} style={styles.stars}>
      {SCALE.map((place) => (
        <Star key={place} lit={place <= stars} size="sm" />
      ))}
    </View>
  );
}

export function StarPicker({
  value = 0,
  onChange,
}: {
  value?: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View role="radiogroup" aria-label={t('rating')} style={styles.stars}>
      {SCALE.map((stars) => (
        <Tap
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={t('stars', { stars })}
          onPress={() => onChange(stars)}
        >
          <Star lit={stars <= value} size="xl" />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
