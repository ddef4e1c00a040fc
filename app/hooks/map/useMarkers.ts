import type { Box } from '@waterspot/core/geo/position';
import type { Size } from '@waterspot/core/map/camera';
import { clusterLevel, clustersInBox, clusterSpots, markerSpacing, type Cluster } from '@waterspot/core/map/clusters';
import { readCrowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkerLook } from '@/utils/map/canvasProps';
import { useCatalogue } from '@/catalogue/store';
import { headcountText, shownName } from '@/utils/words/spotWords';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useNow } from '@/hooks/device/useNow';

const NAMED_FROM_ZOOM = 10;
/** So few pins have room for their names at any zoom. */
const NAMED_UP_TO_MARKERS = 3;

/** Voice control finds a pin by the bare number on its badge only where that is a word of the label. */
const numberApart = (text: string): string => text.replace(/^(\d+) ?/, '$1 ');

export function isPin({ anchor, members }: Cluster<Spot>): boolean {
  return members.length === 1 && members[0] === anchor;
}

/** Each step is redone only when its own inputs change: a pan does not cluster again, and a headcount does not cut. */
export function useMarkers(
  matches: readonly Spot[],
  box: Box,
  zoom: number,
  size: Size,
): { clusters: Cluster<Spot>[]; markers: MarkerLook[] } {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const crowds = useCatalogue((state) => state.crowds);
  const now = useNow();
  const level = clusterLevel(zoom);
  const spacing = markerSpacing(size);
  const everywhere = useMemo(() => clusterSpots(matches, level, spacing), [matches, level, spacing]);
  const clusters = useMemo(() => clustersInBox(everywhere, box), [everywhere, box]);
  const named = level >= NAMED_FROM_ZOOM || clusters.length <= NAMED_UP_TO_MARKERS;

  const markers = clusters.map((cluster): MarkerLook => {
    const { anchor, members } = cluster;
    const place = { id: anchor.id, lat: anchor.lat, lng: anchor.lng, total: members.length };
    if (!isPin(cluster)) {
      const type = members.every((member) => member.type === anchor.type) ? anchor.type : null;
      return {
        ...place,
        kind: 'cluster',
        type,
        name: null,
        headcount: null,
        label: t('cluster', { total: members.length }),
      };
    }
    const { headcount } = readCrowd(crowds.get(anchor.id), now);
    const name = shownName(anchor, language);
    const label = [
      name,
      ...(headcount === null ? [] : [numberApart(headcountText(headcount))]),
      t(`common:type.${anchor.type}`),
    ].join(', ');
    return { ...place, kind: 'pin', type: anchor.type, name: named ? name : null, headcount, label };
  });
  return { clusters, markers };
}
