import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Action } from '@/components/ui/Notice';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useRowsSettling } from '@/hooks/ui/useRowsSettling';

/** One request or hidden item in a list. */
export function Entry({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().entry}>{children}</View>;
}

/** An operator's two answers, side by side while they fit. */
export function Answers({ yes, no, busy }: { yes: Action; no?: Action; busy: boolean }): ReactElement {
  const styles = useStyles();
  const held = useRowsSettling() || busy;
  return (
    <View style={styles.answers}>
      {no && <Button kind="secondary" disabled={held} style={styles.answer} {...no} />}
      <Button disabled={held} style={styles.answer} {...yes} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  entry: { gap: SPACE.sm, padding: SPACE.lg, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
}));
