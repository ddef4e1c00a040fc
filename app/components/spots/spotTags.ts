import type { CrowdReading } from '@waterspot/core/spots/crowd';
import { YES_NO_FACTS } from '@waterspot/core/spots/fields';
import type { Spot } from '@waterspot/core/spots/spot';
import { isGrave, type DangerZone } from '@waterspot/core/zones/zones';
import type { TagLook } from '@/components/ui/Tag';
import { i18n } from '@/locales';
import { ACTIVITY_ICONS, crowdText, isDanger, PIN_ICONS } from '@/utils/words/spotWords';

const when = (condition: unknown, tag: () => TagLook): TagLook[] => (condition ? [tag()] : []);

export function activityTags({ activities, type }: Spot): TagLook[] {
  return activities.map((each) => ({ text: i18n.t(`activity.${each}`), icon: ACTIVITY_ICONS[each], tone: type }));
}

/** `zones` are those near the spot, gravest first. */
export function warningTags({ hazards, cautions, pin }: Spot, [gravest]: readonly DangerZone[]): TagLook[] {
  const danger = (text: string): TagLook => ({ text, icon: 'warning', tone: 'danger' });
  return [
    ...(gravest && isGrave(gravest.kind) ? [danger(i18n.t(`zones:near.${gravest.kind}`))] : []),
    ...when(hazards, () => danger(i18n.t('spot:hazard'))),
    ...cautions.map((caution) => {
      const text = i18n.t(`spot:cautions.${caution}.title`);
      return isDanger(caution) ? danger(text) : { text };
    }),
    ...(pin && pin !== 'rough' ? [{ text: i18n.t(`spot:pins.${pin}.title`), icon: PIN_ICONS[pin] }] : []),
  ];
}

export function factTags(spot: Spot): TagLook[] {
  const { depthM, usualDepthM } = spot;
  const depth = depthM ?? usualDepthM;
  return [
    ...when(depth, () => ({ text: i18n.t(depthM === null ? 'spot:usualDepthTag' : 'spot:depthTag', { depth }) })),
    ...YES_NO_FACTS.flatMap((fact) => {
      const answer = spot[fact];
      return answer === 'unknown' ? [] : [{ text: i18n.t(`yesNo:${fact}.tag.${answer}`) }];
    }),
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
