import type { CrowdReading } from '@waterspot/core/spots/crowd';
import type { Spot } from '@waterspot/core/spots/spot';
import type { TagLook } from '@/components/ui/Tag';
import { i18n } from '@/locales';
import { ACTIVITY_ICONS, crowdText } from '@/utils/words/spotWords';

const when = (condition: unknown, tag: () => TagLook): TagLook[] => (condition ? [tag()] : []);

export function typeTag({ type }: Spot): TagLook {
  return { text: i18n.t(`type.${type}`), icon: type, tone: type };
}

export function activityTags({ activities }: Spot): TagLook[] {
  return activities.map((activity) => ({ text: i18n.t(`activity.${activity}`), icon: ACTIVITY_ICONS[activity] }));
}

export function riskTags({ hazards, depthM }: Spot): TagLook[] {
  return [
    ...when(hazards, () => ({ text: i18n.t('spot:hazard'), icon: 'warning', tone: 'danger' })),
    ...when(depthM !== null, () => ({ text: i18n.t('spot:depthTag', { depth: depthM }) })),
  ];
}

export function standingTags({ verified, ratingAvg, ratingCount }: Spot): TagLook[] {
  return [
    ...when(verified, () => ({ text: i18n.t('spot:verified'), icon: 'checkmark-circle', tone: 'accent' })),
    ...when(ratingCount > 0, () => ({ text: `★ ${ratingAvg.toFixed(1)} (${ratingCount})`, tone: 'accent' })),
  ];
}

/** A card leaves out "no recent report", which nearly every one would say. */
export function crowdTags(reading: CrowdReading, { sayNoReport }: { sayNoReport: boolean }): TagLook[] {
  const text = crowdText(reading);
  if (text !== null) return [{ text, icon: 'person', tone: 'accent' }];
  return [
    ...when(sayNoReport || reading.planned > 0, () => ({ text: i18n.t('spot:noReport'), icon: 'person-outline' })),
    ...when(reading.planned > 0, () => ({
      text: i18n.t('spot:planned', { total: reading.planned }),
      icon: 'calendar-outline',
    })),
  ];
}
