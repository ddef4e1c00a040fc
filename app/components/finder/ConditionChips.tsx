import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useChosenConditions } from '@/hooks/finder/useChosenConditions';
import { choose } from '@/stores/finder';
import { RemovableChip } from './RemovableChip';

/** Names each condition that is behind the Filter button, whether tapped or read from a query. A tap takes it off. */
export function ConditionChips(): ReactElement | null {
  const chosen = useChosenConditions();
  if (chosen.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chosen.map(({ text, off }) => (
        <RemovableChip key={text} text={text} onPress={() => choose(off)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  chips: { gap: SPACE.xs },
});
