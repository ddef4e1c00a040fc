import { SPOT_TYPES } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, FLOATING, SPACE, type Tone } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { choose, useFinder } from '@/stores/finder';
import { toggled } from '@/utils/toggled';

/** The pill at the right end of the search field. It shows the chosen types' glyphs. */
export function TypePill({ open, onPress }: { open: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const types = useFinder((state) => state.choices.types);
  const chosen = types.map((type) => t(`common:type.${type}`)).join(', ') || t('filter.allTypes');
  const tone = types.length > 0 ? 'accent' : 'muted';
  return (
    <Tap label={`${t('filter.typeMenu')}: ${chosen}`} aria-expanded={open} onPress={onPress}>
      <View style={[styles.pill, types.length > 0 && styles.pillOn]}>
        {(types.length > 0 ? types : (['grid-outline'] as const)).map((glyph) => (
          <Icon key={glyph} name={glyph} size="sm" tone={tone} />
        ))}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size="tiny" tone={tone} />
      </View>
    </Tap>
  );
}

interface OptionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  on: boolean;
  onPress: () => void;
}

function TypeOption({ label, icon, tone, on, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap role="checkbox" label={label} aria-checked={on} onPress={onPress} style={styles.option}>
      <Icon name={icon} tone={tone} />
      <Txt variant={on ? 'strong' : 'body'} style={styles.optionText}>
        {label}
      </Txt>
      <Icon name={on ? 'checkbox' : 'square-outline'} tone={on ? 'accent' : 'outline'} />
    </Tap>
  );
}

/** It doubles as the legend for the pins' colours. */
export function TypeMenu(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const types = useFinder((state) => state.choices.types);
  return (
    <View role="group" aria-label={t('filter.typeMenu')} style={styles.menu}>
      <TypeOption
        label={t('filter.allTypes')}
        icon="grid-outline"
        tone="muted"
        on={types.length === 0}
        onPress={() => choose({ types: [] })}
      />
      {SPOT_TYPES.map((type) => (
        <TypeOption
          key={type}
          label={t(`common:type.${type}`)}
          icon={type}
          tone={type}
          on={types.includes(type)}
          onPress={() => choose({ types: toggled(types, type) })}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    height: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sunken,
  },
  pillOn: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  menu: {
    ...FLOATING,
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.lg,
    minWidth: 200,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  optionText: { flexGrow: 1 },
}));
