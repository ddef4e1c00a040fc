import { fixAge } from '@waterspot/core/links/sos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { useNow } from '@/hooks/device/useNow';
import { themedStyles } from '@/hooks/ui/usePalette';
import type { Fix } from '@/stores/position';

/** The user's coordinates, large enough to read out over a call. */
export function FixCard({ fix }: { fix: Fix }): ReactElement {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const { unit, amount, stale } = fixAge(useNow(1000) - fix.takenAt);
  const accuracy =
    fix.accuracyM === null ? t('sos.accuracyUnknown') : t('sos.accuracy', { metres: Math.ceil(fix.accuracyM) });

  return (
    <View style={styles.card}>
      <Txt variant="label" role="heading">
        {t('sos.location')}
      </Txt>
      <View>
        {(['lat', 'lng'] as const).map((axis) => (
          <View key={axis} accessible style={styles.coordinate}>
            <Txt tone="muted">{t(`sos.${axis}`)}</Txt>
            <Txt variant="display" selectable maxFontSizeMultiplier={1.6} style={styles.digits}>
              {fix[axis].toFixed(5)}
            </Txt>
          </View>
        ))}
      </View>
      <Txt variant="caption" tone={stale ? 'danger' : 'muted'}>
        {`${accuracy} · ${t(`sos.age.${unit}`, { amount })}`}
      </Txt>
      {stale && <Notice tone="danger" icon="time-outline" text={t('sos.stale')} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm, padding: SPACE.lg, borderWidth: 1, borderColor: palette.line, borderRadius: CORNER.lg },
  coordinate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
}));
