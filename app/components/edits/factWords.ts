import { moveOf, namesIn, type FactChanges, type FactName } from '@waterspot/core/edits/changes';
import { formatPosition } from '@waterspot/core/geo/position';
import { isYesNoFact, type YesNoFactName } from '@waterspot/core/spots/fields';
import { i18n } from '@/locales';
import { formatDistance } from '@/utils/words/formatDistance';
import { answerText } from '@/utils/words/spotWords';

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
  parking: 'moderation:edit.parkingDetails',
  hazards: 'spot:info.hazards',
} as const satisfies Record<Exclude<FactName, YesNoFactName>, string>;

const factLabel = (name: FactName): string => i18n.t(isYesNoFact(name) ? `yesNo:${name}.label` : LABELS[name]);

export function factText(facts: FactChanges, name: FactName): string {
  const { type, activities, depthM, waterQuality } = facts;
  if (name === 'type' && type) return i18n.t(`type.${type}`);
  if (name === 'activities' && activities) return activities.map((each) => i18n.t(`activity.${each}`)).join(', ');
  if (name === 'depthM' && depthM) return i18n.t('moderation:edit.metres', { depth: depthM });
  if (name === 'waterQuality' && waterQuality) return i18n.t(`spot:quality.${waterQuality}`);
  if (isYesNoFact(name)) return answerText(name, facts[name] ?? 'unknown');
  return String(facts[name] ?? i18n.t('spot:info.unknown'));
}

export interface ChangeLine {
  names: FactName[];
  label: string;
  from: string;
  to: string;
}

/** Each changed field from its old value to its new one. A moved pin is one line, with its distance. */
export function changeLines(before: FactChanges, changes: FactChanges): ChangeLine[] {
  const lines = namesIn(changes).map((name) => ({
    names: [name],
    label: factLabel(name),
    from: factText(before, name),
    to: factText(changes, name),
  }));
  const move = moveOf(before, changes);
  if (move === null) return lines;
  const names: FactName[] = ['lat', 'lng'];
  const distance = move.metres < 10 ? `${Math.ceil(move.metres)} m` : formatDistance(move.metres);
  return [
    { names, label: i18n.t('edits:moved', { distance }), from: formatPosition(move.from), to: formatPosition(move.to) },
    ...lines.filter((line) => !names.includes(line.names[0]!)),
  ];
}
