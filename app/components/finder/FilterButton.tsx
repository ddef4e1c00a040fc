import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { CORNER, GLYPH, SPACE, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { useChosenConditions } from '@/hooks/finder/useChosenConditions';
import { themedStyles } from '@/hooks/ui/usePalette';
import { Pill } from './Pill';

/** The pill at the right end of the search field. It counts what is switched on behind it. */
export function FilterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const chosen = useChosenConditions().map(({ text }) => text);
  const on = chosen.length > 0;
  return (
    <Pill
      label={on ? `${t('filter.title')} ${chosen.length}: ${chosen.join(', ')}` : t('filter.title')}
      look={on ? 'on' : 'outlined'}
      onPress={onPress}
      style={styles.button}
      faceStyle={[styles.face, !on && styles.idle]}
    >
      {!on && <Icon name="options-outline" size="sm" tone="muted" />}
      <Txt variant="chip" tone={on ? 'accent' : 'ink'} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {t('filter.title')}
      </Txt>
      {on && (
        <View style={styles.count}>
          <Txt variant="micro" tone="onFill" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {chosen.length}
          </Txt>
        </View>
      )}
    </Pill>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { marginRight: SPACE.xs },
  face: { paddingHorizontal: SPACE.sm + SPACE.hair, borderRadius: CORNER.round },
  idle: { backgroundColor: palette.sunken },
  count: {
    minWidth: GLYPH.sm,
    minHeight: GLYPH.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.accentFill,
  },
}));
