import { EMERGENCY_CALL_URL, EMERGENCY_NUMBER } from '@waterspot/core/links/sos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { notify } from '@/utils/notify';
import { openOutside } from '@/utils/device/outsideApps';

const ICONS = { fire: 'call', coastGuard: 'help-buoy' } satisfies Record<string, IconName>;

export function DialButton({ service }: { service: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  // Side by side, large text would leave room for half a word on a line.
  const stacked = useWindowDimensions().fontScale > CHROME_TEXT_SCALE;
  const number = EMERGENCY_NUMBER;
  const label = t(`sos.${service}`);
  const hint = t(`sos.${service}Hint`, { number });

  async function dial(): Promise<void> {
    if (!(await openOutside(EMERGENCY_CALL_URL))) notify(t('sos.callFailed', { number }), 'error');
  }

  return (
    <Tap
      label={`${label}, ${hint}, ${number}`}
      onPress={() => void dial()}
      style={[styles.button, !stacked && styles.row]}
    >
      <Icon name={ICONS[service]} size="xl" tone="onFill" />
      <View style={!stacked && styles.words}>
        <Txt variant="heading" tone="onFill">
          {label}
        </Txt>
        <Txt variant="caption" tone="onFill">
          {hint}
        </Txt>
      </View>
      <Txt variant="display" tone="onFill">
        {number}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    gap: SPACE.md,
    minHeight: SIZE.picture,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.dangerFill,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
}));
