import { isInKorea, type Position } from '@waterspot/core/geo/position';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { findPosition, usePosition } from '@/stores/position';
import { notify } from '@/utils/notify';

/** How long the user can still be expecting the map to move. */
const PATIENCE_MS = 20_000;

/** What the Locate button does: hands `onFound` the user's position, or says why it cannot. */
export function useLocate(onFound: (position: Position) => void): () => void {
  const { t } = useTranslation('map');
  const latestTap = useRef(0);
  const arrive = (fix: Position): void => (isInKorea(fix) ? onFound(fix) : notify(t('outsideKorea'), 'info'));

  return () => {
    const known = usePosition.getState();
    const askedAt = (latestTap.current = Date.now());
    if (known.fix) arrive(known.fix);
    else if (known.reason === 'waiting') notify(t('noPosition.waiting'), 'info');
    void findPosition({ ask: true }).then(() => {
      const { fix, reason } = usePosition.getState();
      if (known.fix || latestTap.current !== askedAt || Date.now() - askedAt > PATIENCE_MS) return;
      if (fix) arrive(fix);
      else notify(t(`noPosition.${reason}`), 'info');
    });
  };
}
