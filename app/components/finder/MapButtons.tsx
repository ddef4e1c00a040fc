import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { themedStyles } from '@/hooks/ui/usePalette';

interface Props {
  /** Null where there is no map to move, or no room for its buttons. */
  camera: { onZoom: (steps: number) => void; onLocate: () => void } | null;
  inRow: boolean;
}

/** SOS on the left and the map buttons on the right, along the map's lower edge. */
export function MapButtons({ camera, inRow }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const asMember = useAsMember();
  return (
    <View style={styles.edge}>
      <Tap label={t('sos')} onPress={() => navigation.navigate('Sos')} style={styles.sos}>
        <Icon name="call" size="sm" tone="onFill" />
        <Txt variant="strong" tone="onFill" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {t('sos')}
        </Txt>
      </Tap>
      <View style={[styles.column, inRow && styles.row]}>
        {camera && (
          <>
            <IconButton
              label={t('zoomIn')}
              icon="add"
              tone="muted"
              onPress={() => camera.onZoom(1)}
              style={styles.button}
            />
            <IconButton
              label={t('zoomOut')}
              icon="remove"
              tone="muted"
              onPress={() => camera.onZoom(-1)}
              style={styles.button}
            />
            <IconButton
              label={t('locate')}
              icon="locate-outline"
              tone="muted"
              onPress={camera.onLocate}
              style={styles.button}
            />
          </>
        )}
        <IconButton
          label={t('addSpot')}
          icon="add-circle-outline"
          tone="onFill"
          onPress={() => asMember(() => navigation.navigate('AddSpot'))}
          style={[styles.button, styles.add]}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  edge: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none' },
  column: { gap: SPACE.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: SPACE.xs },
  button: {
    ...FLOATING,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  add: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
  sos: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    backgroundColor: palette.dangerFill,
  },
}));
