import { FACT_NAMES, type FactName } from '@waterspot/core/edits/changes';
import { YES_NO_FACTS, type FieldName } from '@waterspot/core/spots/fields';
import type { Spot } from '@waterspot/core/spots/spot';
import type { IconName } from '@/constants/icons';
import { i18n } from '@/locales';
import { ANSWER_ICONS, answerText, factNoun } from '@/utils/words/spotWords';

export interface KnownFact {
  name: FieldName;
  icon: IconName;
  label: string;
  value: string;
}

const isMemberFact = (name: string): name is FactName => FACT_NAMES.includes(name as FactName);

export function knownFacts(spot: Spot): KnownFact[] {
  const { depthM, waterQuality } = spot;
  // A corrected greatest depth can be less than the published average.
  const usualDepthM = (spot.usualDepthM ?? 0) > (depthM ?? Infinity) ? null : spot.usualDepthM;
  const metres = (depth: number | null) => depth !== null && i18n.t('spot:facts.metres', { depth });
  const measures = [
    { name: 'depthM', icon: 'depth', value: metres(depthM) },
    { name: 'usualDepthM', icon: 'sea', value: metres(usualDepthM) },
    { name: 'waterQuality', icon: 'water-outline', value: waterQuality && i18n.t(`spot:quality.${waterQuality}`) },
  ] as const;
  return [
    ...measures.flatMap(({ name, icon, value }) =>
      value ? [{ name, icon, value, label: i18n.t(`spot:facts.${name}.label`) }] : [],
    ),
    ...YES_NO_FACTS.filter((name) => spot[name] !== 'unknown').map((name) => ({
      name,
      icon: ANSWER_ICONS[name],
      value: answerText(name, spot[name]),
      label: i18n.t(`yesNo:${name}.label`),
    })),
  ];
}

/** What the published facts do not promise. */
export function factLimits({ type, depthM, hasToilet, managed, source, corrected }: Spot): string[] {
  const isPublished = (name: FactName) => source !== null && !corrected.includes(name);
  return [
    type === 'valley' && depthM !== null && i18n.t('spot:notes.valley'),
    type === 'sea' && depthM !== null && isPublished('depthM') && i18n.t('spot:notes.sea'),
    managed === 'yes' && i18n.t('spot:notes.managed'),
    type !== 'pool' && hasToilet === 'yes' && isPublished('hasToilet') && i18n.t('spot:notes.hasToilet'),
  ].filter((limit) => limit !== false);
}

/** The facts that are not known and that a member could give. */
export function missingFacts(spot: Spot): string[] {
  return [
    ...(spot.depthM === null ? ['depthM'] : []),
    ...YES_NO_FACTS.filter((name) => spot[name] === 'unknown' && !(name === 'hasParking' && spot.parking)),
    ...(spot.waterQuality === null && spot.type !== 'pool' ? ['waterQuality'] : []),
  ].filter(isMemberFact);
}

/** "depth, parking". Facts that share a word have it once. */
export function factNames(names: readonly string[]): string {
  return [...new Set(names.filter(isMemberFact).map(factNoun))].join(', ');
}
