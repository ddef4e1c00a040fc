import { isInBox, type Box } from '@waterspot/core/geo/position';
import type { Size } from '@waterspot/core/map/camera';
import { clusterLevel, clustersInBox, markerSpacing, type Cluster } from '@waterspot/core/map/clusters';
import { groupSpots, markerWidth } from '@waterspot/core/map/grouping';
import { pointAt, pointsApart } from '@waterspot/core/map/rects';
import { readCrowd } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/catalogue/store';
import { useNow } from '@/hooks/device/useNow';
import { useLanguage } from '@/hooks/ui/useLanguage';
import type { MarkerLook } from '@/utils/map/canvasProps';
import { pinLook, typesHeld } from '@/utils/map/looks';
import { headcountText, shownName } from '@/utils/words/spotWords';

interface Shown {
  matches: readonly Spot[];
  /** Drawn fainter, wherever the matches leave room. */
  mayMatch?: readonly Spot[];
  /** Always a named pin of its own, whatever the filter says. */
  highlighted?: Spot | null;
  box: Box;
  zoom: number;
  size: Size;
}

/** A cluster this small is one place with its neighbours, and is named after it. */
const MOST_NAMED_TOGETHER = 5;
const NO_SPOTS: readonly Spot[] = [];

/** Voice control finds a pin by the bare number on its badge only where that is a word of the label. */
const numberApart = (text: string): string => text.replace(/^(\d+) ?/, '$1 ');

/** What a name adds in brackets, such as its county or another name, would be cut off beside a pin. */
const briefly = (name: string): string => name.replace(/ ?\([^()]*\)$/, '') || name;

export function isPin({ anchor, members }: Cluster<Spot>): boolean {
  return members.length === 1 && members[0] === anchor;
}

/** The clusters in view, without one spot. A pan only cuts them again. */
function useClusters(
  spots: readonly Spot[],
  { highlighted, box, zoom, size }: Shown,
): { clusters: Cluster<Spot>[]; heldHighlighted: boolean } {
  const [level, spacing, leftOut] = [clusterLevel(zoom), markerSpacing(size), highlighted?.id];
  const rest = useMemo(
    () => (leftOut === undefined ? spots : spots.filter((spot) => spot.id !== leftOut)),
    [spots, leftOut],
  );
  const everywhere = useMemo(() => groupSpots(rest, level, spacing), [rest, level, spacing]);
  const clusters = useMemo(() => clustersInBox(everywhere, box), [everywhere, box]);
  return { clusters, heldHighlighted: rest.length < spots.length };
}

function clearOf(others: readonly Cluster<Spot>[], zoom: number): (cluster: Cluster<Spot>) => boolean {
  const discOf = ({ anchor, members }: Cluster<Spot>) => ({
    at: pointAt(anchor, zoom),
    radius: markerWidth(members.length) / 2,
  });
  const discs = others.map(discOf);
  return (cluster) => {
    const { at, radius } = discOf(cluster);
    return discs.every((other) => pointsApart(other.at, at) >= other.radius + radius);
  };
}

/** `clusters` and `markers` are the same things in the same order: what each stands for, and how it is drawn. */
export function useMarkers(shown: Shown): { clusters: Cluster<Spot>[]; markers: MarkerLook[] } {
  const { matches, mayMatch = NO_SPOTS, highlighted, box, zoom } = shown;
  const { t } = useTranslation(['map', 'markers', 'common']);
  const language = useLanguage();
  const crowds = useCatalogue((state) => state.crowds);
  const now = useNow();
  const certain = useClusters(matches, shown);
  const possible = useClusters(mayMatch, shown);

  const lookOf = (cluster: Cluster<Spot>, standing: MarkerLook['standing']): MarkerLook => {
    const { anchor, members } = cluster;
    const look = { ...pinLook(anchor), standing };
    const doubt = standing === 'match' ? [] : [t(`markers:${standing}`)];
    if (!isPin(cluster)) {
      const label = [t('cluster', { total: members.length }), ...doubt].join(', ');
      const few = members.length > 1 && members.length <= MOST_NAMED_TOGETHER;
      const name = few
        ? t('markers:andOthers', { name: briefly(shownName(anchor, language)), others: members.length - 1 })
        : null;
      return { ...look, ...typesHeld(members), kind: 'cluster', total: members.length, name, label };
    }
    const { headcount } = readCrowd(crowds.get(anchor.id), now);
    const name = shownName(anchor, language);
    const crowd = headcount === null ? [] : [numberApart(headcountText(headcount))];
    const label = [name, ...doubt, ...crowd, t(`common:type.${anchor.type}`)].join(', ');
    return { ...look, highlighted: anchor === highlighted, name: briefly(name), headcount, label };
  };

  const faint = possible.clusters.filter(clearOf(certain.clusters, clusterLevel(zoom)));
  const apart = highlighted && isInBox(box, highlighted) ? [{ anchor: highlighted, members: [highlighted] }] : [];
  const standing = certain.heldHighlighted ? 'match' : possible.heldHighlighted ? 'mayMatch' : 'excluded';
  return {
    clusters: [...certain.clusters, ...faint, ...apart],
    markers: [
      ...certain.clusters.map((cluster) => lookOf(cluster, 'match')),
      ...faint.map((cluster) => lookOf(cluster, 'mayMatch')),
      ...apart.map((cluster) => lookOf(cluster, standing)),
    ],
  };
}
