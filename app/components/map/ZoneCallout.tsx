import type { Position } from '@waterspot/core/geo/position';
import type { Camera } from '@waterspot/core/map/camera';
import type { DangerZone } from '@waterspot/core/zones/zones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { calloutPlace } from '@/utils/map/calloutPlace';
import type { SurfaceProps } from '@/utils/map/canvasProps';
import { zoneCredit } from '@/utils/words/zoneWords';

interface Props extends Pick<SurfaceProps, 'size' | 'covered'> {
  zone: DangerZone;
  /** Where the user tapped. */
  at: Position;
  camera: Camera;
  onClose: () => void;
}

export function ZoneCallout({ zone, at, camera, size, covered, onClose }: Props): ReactElement {
  const { t } = useTranslation(['zones', 'common']);
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.callout, calloutPlace(at, camera, size, covered)]}>
      <View style={styles.words}>
        <View style={styles.kind}>
          <Icon name="warning" size="tiny" tone="danger" />
          <Txt variant="tag" tone="danger" maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.shrinking}>
            {t(`kind.${zone.kind}`)}
          </Txt>
        </View>
        <Txt variant="label" numberOfLines={2} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {zone.name}
        </Txt>
        <Txt variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {zoneCredit(zone)}
        </Txt>
      </View>
      <IconButton label={t('common:close')} icon="close" tone="muted" onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  callout: {
    ...FLOATING,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: CORNER.lg,
    backgroundColor: palette.surface,
  },
  words: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.md },
  kind: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinking: { flexShrink: 1 },
}));
