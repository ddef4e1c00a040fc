import type { FactChanges, FactName } from '@waterspot/core/edits/changes';
import { i18n } from '@/locales';

const LABELS = {
  name: 'moderation:edit.fields.name',
  type: 'moderation:edit.fields.type',
  activities: 'moderation:edit.fields.activities',
  lat: 'moderation:edit.fields.lat',
  lng: 'moderation:edit.fields.lng',
  address: 'spot:info.address',
  description: 'spot:info.description',
  depthM: 'spot:info.depth',
  waterQuality: 'spot:info.waterQuality',
  hasParking: 'spot:info.parking',
  hasToilet: 'spot:info.toilet',
  parking: 'moderation:edit.parkingDetails',
  hazards: 'spot:info.hazards',
} as const satisfies Record<FactName, string>;

export const factLabel = (name: FactName): string => i18n.t(LABELS[name]);

export function factText(facts: FactChanges, name: FactName): string {
  const { type, activities, depthM, waterQuality, hasParking, hasToilet } = facts;
  if (name === 'type' && type) return i18n.t(`type.${type}`);
  if (name === 'activities' && activities) return activities.map((each) => i18n.t(`activity.${each}`)).join(', ');
  if (name === 'depthM' && depthM) return i18n.t('moderation:edit.metres', { depth: depthM });
  if (name === 'waterQuality' && waterQuality) return i18n.t(`spot:quality.${waterQuality}`);
  if (name === 'hasParking' && hasParking) return i18n.t(`spot:parking.${hasParking}`);
  if (name === 'hasToilet' && hasToilet) return i18n.t(`spot:toilet.${hasToilet}`);
  return String(facts[name] ?? i18n.t('spot:info.unknown'));
}
