import type { DangerZone, ZoneNear } from '@waterspot/core/zones/zones';
import { i18n } from '@/locales';
import { formatDistance } from './formatDistance';

/** "Korea Coast Guard, 2023". A publisher that an operator's list adds is named as the list names it. */
export function zoneCredit({ source, year }: DangerZone): string {
  const publisher = source === 'KCG' || source === 'MOIS' ? i18n.t(`zones:publisher.${source}`) : source;
  return i18n.t('zones:credit', { publisher, year });
}

/** A zone's circle overstates it, so a place within the circle is only "very near". */
export function zoneDistance({ distanceM }: ZoneNear): string {
  return distanceM < 10 ? i18n.t('zones:veryNear') : i18n.t('zones:away', { distance: formatDistance(distanceM) });
}
