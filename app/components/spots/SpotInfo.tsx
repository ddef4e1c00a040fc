import { formatPosition } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { townText } from '@/utils/words/spotWords';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string | null }): ReactElement {
  const { t } = useTranslation('spot');
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} tone="muted" />
      <View style={styles.words}>
        <Txt variant="caption" tone="muted">
          {label}
        </Txt>
        <Txt selectable tone={value ? 'ink' : 'muted'}>
          {value || t('info.unknown')}
        </Txt>
      </View>
    </View>
  );
}

/** The Info tab. Hazards come first, and what is not known says so. */
export function SpotInfo({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  const language = useLanguage();
  const parking = [spot.hasParking !== 'unknown' && t(`parking.${spot.hasParking}`), spot.parking]
    .filter(Boolean)
    .join(' · ');
  const publishers = new Map(Object.entries(t('sources', { returnObjects: true })));
  const sources = spot.source?.split('|').map((source) => publishers.get(source) ?? source);
  return (
    <View style={styles.info}>
      {spot.hazards === null ? (
        <Notice icon="warning-outline" title={t('info.hazards')} text={t('info.noHazardText')} />
      ) : (
        <Notice icon="warning" tone="danger" title={t('info.hazards')} text={spot.hazards} />
      )}
      <Fact
        icon="depth"
        label={t('info.depth')}
        value={spot.depthM === null ? null : t('deepest', { depth: spot.depthM })}
      />
      <Fact
        icon="location-outline"
        label={t('info.address')}
        value={spot.address ?? `${townText(spot, language)}\n${formatPosition(spot)}`}
      />
      <Fact icon="car-outline" label={t('info.parking')} value={parking} />
      <Fact
        icon="water-outline"
        label={t('info.waterQuality')}
        value={spot.waterQuality && t(`quality.${spot.waterQuality}`)}
      />
      <Fact icon="document-text-outline" label={t('info.description')} value={spot.description} />
      {spot.verified && (
        <Txt variant="caption" tone="muted">
          {t('verifiedMeaning')}
        </Txt>
      )}
      {sources && (
        <Txt variant="caption" tone="muted">
          {t('info.source', { names: sources.join(', ') })}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  info: { gap: SPACE.lg, padding: SPACE.lg },
  fact: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.md },
  words: { flex: 1 },
});
