import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { factLimits, knownFacts } from './knownFacts';

export function SpotFacts({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation('spot');
  const styles = useStyles();
  const facts = knownFacts(spot);
  const limits = factLimits(spot);
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      <View role="list" style={styles.row}>
        {facts.map(({ name, icon, label, value }) => {
          const mark = spot.source !== null && spot.corrected.includes(name) && t('facts.corrected');
          const said = [`${label} ${value}`, mark].filter(Boolean).join(', ');
          return (
            <View key={name} accessible role="listitem" aria-label={said} style={styles.fact}>
              <Icon name={icon} size="sm" tone={spot.type} />
              <Txt variant="caption" tone="muted">
                {label}
              </Txt>
              <Txt variant="strong">{value}</Txt>
              {mark && (
                <Txt variant="micro" tone="accent">
                  {mark}
                </Txt>
              )}
            </View>
          );
        })}
      </View>
      {limits.length > 0 && (
        <Txt variant="caption" tone="muted">
          {limits.join(' ')}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  facts: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + SPACE.hair },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs + SPACE.hair,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
}));
