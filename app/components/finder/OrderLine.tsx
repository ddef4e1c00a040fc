import { isInKorea } from '@waterspot/core/geo/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, SIZE, SPACE, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useFinder } from '@/stores/finder';
import { findPosition, usePosition, type NoFixReason } from '@/stores/position';
import type { FinderState } from '@/stores/savedFinder';
import { depthOrder } from '@/utils/finder/listRows';
import { townText } from '@/utils/words/spotWords';
import { Pill } from './Pill';

function Caption({ text, tone = 'muted' }: { text: string; tone?: 'muted' | 'ink' | 'accent' }): ReactElement {
  return (
    <Txt variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
      {text}
    </Txt>
  );
}

/** Which place the distances are from. When that is a chosen place, a tap measures from the user again. */
function OriginNote({ onFromMe }: { onFromMe: () => void }): ReactElement | null {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const origin = useFinder((state) => state.origin);
  const { fix, reason } = usePosition();

  if (origin) {
    const from = t('list.fromPlace', { place: origin.label });
    return (
      <Tap label={`${from}. ${t('list.backToMe')}`} onPress={onFromMe}>
        <Caption text={from} tone="ink" />
        <View style={styles.link}>
          <Icon name="locate" size="tiny" tone="accent" />
          <Caption text={t('list.backToMe')} tone="accent" />
        </View>
      </Tap>
    );
  }
  if (fix === null) return <NoPosition reason={reason} />;
  return (
    <View>
      <Caption text={t('list.fromMe')} tone="ink" />
      <Caption text={isInKorea(fix) ? townText(fix, language) : t('list.abroad')} />
    </View>
  );
}

function NoPosition({ reason }: { reason: NoFixReason }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const inSettings = reason === 'denied' && Platform.OS !== 'web';
  const action = t(inSettings ? 'common:openSettings' : 'common:retry');
  return (
    <Tap
      label={`${t(`byName.${reason}`)} ${action}`}
      onPress={() => void (inSettings ? Linking.openSettings() : findPosition({ ask: true }))}
    >
      <Txt variant="tag" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        {t(`byName.${reason}`)}{' '}
        <Txt variant="tag" tone="accent" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {action}
        </Txt>
      </Txt>
    </Tap>
  );
}

interface Props {
  isMeasured: boolean;
  onFromMe: () => void;
  onSort: (by: FinderState['sort']) => void;
}

/** Says what the list's order starts from, beside the pills that change it. */
export function OrderLine({ isMeasured, onFromMe, onSort }: Props): ReactElement {
  const { t } = useTranslation('map');
  const sort = useFinder((state) => state.sort);
  const byDepth = useFinder((state) => depthOrder(state.choices));
  const sorts = [
    { value: 'distance', text: t(isMeasured ? 'sort.nearest' : 'sort.name') },
    { value: 'depth', text: t(`sort.${byDepth}`) },
  ] as const;

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.note}>
          <OriginNote onFromMe={onFromMe} />
        </View>
        <View role="radiogroup" aria-label={t('sort.title')} style={styles.sorts}>
          {sorts.map(({ value, text }) => (
            <Pill
              key={value}
              role="radio"
              aria-checked={value === sort}
              label={text}
              look={value === sort ? 'dark' : 'bare'}
              onPress={() => onSort(value)}
            >
              <Txt variant="tag" tone={value === sort ? 'surface' : 'muted'} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {text}
              </Txt>
            </Pill>
          ))}
        </View>
      </View>
      {!isMeasured && sort === 'distance' && (
        <Txt variant="caption" tone="muted" maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.wayOut}>
          {t('byName.wayOut')}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SIZE.target },
  note: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.hair },
  sorts: { flexDirection: 'row' },
  wayOut: { paddingBottom: SPACE.xs },
});
