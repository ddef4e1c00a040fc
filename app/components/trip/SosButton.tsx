import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

/** For a page's footer. It is outlined, so that it cannot pass for the main action beside it. */
export function SosButton(): ReactElement {
  const label = useTranslation().t('screens.Sos');
  const navigation = useNavigation();
  return (
    <Tap label={label} onPress={() => navigation.navigate('Sos')} style={useStyles().sos}>
      <Icon name="call" size="sm" tone="danger" />
      <Txt variant="strong" tone="danger" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  sos: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.danger,
    backgroundColor: palette.dangerTint,
  },
}));
