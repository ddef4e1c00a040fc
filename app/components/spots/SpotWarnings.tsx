import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZonesNear } from '@/catalogue/zones';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { isDanger, PIN_ICONS } from '@/utils/words/spotWords';
import { zoneCredit, zoneDistance } from '@/utils/words/zoneWords';

function Warning({ title, text, credit }: { title: string; text: string; credit?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.warning}>
      <Icon name="warning" tone="danger" />
      <View style={styles.words}>
        <Txt variant="label" tone="danger">
          {title}
        </Txt>
        <Txt variant="caption" selectable>
          {text}
        </Txt>
        {credit !== undefined && (
          <Txt variant="caption" tone="muted">
            {credit}
          </Txt>
        )}
      </View>
    </View>
  );
}

/** Every warning that exists, and nothing where there is none: `UnknownFacts` says that this is no all-clear. */
export function SpotWarnings({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation(['spot', 'zones']);
  const styles = useStyles();
  const zones = useZonesNear(spot);
  const { hazards, cautions, pin } = spot;
  const cautionWords = (caution: (typeof cautions)[number]) => t(`cautions.${caution}`, { returnObjects: true });
  const warnings = [
    ...[...new Set(zones.map(({ kind }) => kind))].map((kind) => {
      const ofKind = zones.filter((zone) => zone.kind === kind);
      return {
        title: t(`zones:near.${kind}`),
        text: ofKind.map((zone) => `${zone.name} · ${zoneDistance(zone)}`).join('\n'),
        credit: [...new Set(ofKind.map(zoneCredit))].join(' · '),
      };
    }),
    ...cautions.filter(isDanger).map(cautionWords),
    ...(hazards === null ? [] : [{ title: t('info.hazards'), text: hazards }]),
  ];
  return (
    <>
      {warnings.length > 0 && (
        <View role="group" aria-label={t('info.hazards')} style={styles.warnings}>
          {warnings.map((warning, index) => (
            <Warning key={index} {...warning} />
          ))}
          {zones.length > 0 && (
            <Txt variant="caption" tone="muted">
              {t('zones:signsFirst')}
            </Txt>
          )}
        </View>
      )}
      {pin && <Notice tone="accent" icon={PIN_ICONS[pin]} {...t(`pins.${pin}`, { returnObjects: true })} />}
      {cautions
        .filter((caution) => !isDanger(caution))
        .map((caution) => (
          <Notice key={caution} tone="accent" {...cautionWords(caution)} />
        ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  warnings: { gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.md, backgroundColor: palette.dangerTint },
  warning: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
}));
