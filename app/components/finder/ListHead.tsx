import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments, type Segment } from '@/components/ui/Segments';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { useIsNarrowed } from '@/hooks/finder/useChosenConditions';
import { useObstacle } from '@/hooks/finder/useObstacle';
import { clearChoices, useFinder } from '@/stores/finder';
import { usePosition } from '@/stores/position';
import type { ListScope } from '@/utils/finder/listRows';

interface Props {
  scope: ListScope;
  everywhere: number;
  inView: number;
  onScope: (scope: ListScope) => void;
}

/** The list's tabs, which count the matches even while it is folded, and the one tap that ends every filter. */
export function ListHead({ scope, everywhere, inView, onScope }: Props): ReactElement {
  const { t } = useTranslation('map');
  const isElsewhere = useFinder(({ origin, query }) => origin !== null || Boolean(query?.words));
  const isLocated = usePosition((state) => state.fix !== null);
  const isNarrowed = useIsNarrowed();
  const isCounted = useObstacle() === null;
  const counted = (name: string, total: number): string => (isCounted ? `${name} ${total}` : name);

  const stacked = typeof scope === 'object';
  const segments: Segment<'area' | 'near'>[] = [
    { value: 'near', label: counted(t(isLocated && !isElsewhere ? 'list.near' : 'list.all'), everywhere) },
    { value: 'area', label: stacked ? t('list.stack') : counted(t('list.area'), inView) },
  ];
  return (
    <View style={styles.head}>
      <View style={styles.tabs}>
        <Segments
          textScale={TIGHT_TEXT_SCALE}
          segments={segments}
          value={stacked ? 'area' : scope}
          onChange={onScope}
        />
      </View>
      {isNarrowed && (
        <Tap label={t('filter.clearAll')} onPress={clearChoices} style={styles.clear}>
          <Txt variant="chip" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t('filter.clear')}
          </Txt>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  tabs: { flex: 1 },
  clear: { alignItems: 'center', paddingLeft: SPACE.sm },
});
