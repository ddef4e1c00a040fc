import type { Move } from '@waterspot/core/edits/changes';
import { boxAround } from '@waterspot/core/geo/position';
import { cameraFitting } from '@waterspot/core/map/camera';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canDrawMap } from '@/components/map/canDrawMap';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Measured } from '@/components/ui/Measured';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { pinLook } from '@/utils/map/looks';

const MAP_HEIGHT = 200;
const CLOSEST_ZOOM = 16;
const INSETS = { top: SIZE.row, right: SIZE.row, bottom: SIZE.row, left: SIZE.row };

/** Where a spot is, and where a request would put it. */
export function MoveMap({ spot, move: { from, to } }: { spot: Spot; move: Move }): ReactElement | null {
  const { t } = useTranslation('edits');
  const styles = useStyles();
  if (!canDrawMap()) return null;
  return (
    <>
      <Measured style={styles.map}>
        {(size) => (
          <MapCanvas
            still
            size={size}
            firstCamera={cameraFitting(boxAround([from, to])!, size, INSETS, CLOSEST_ZOOM)}
            markers={[pinLook(spot)]}
            flag={to}
          />
        )}
      </Measured>
      <Txt variant="caption" tone="muted">
        {t('moveLegend')}
      </Txt>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: CORNER.md,
    backgroundColor: palette.sunken,
  },
}));
