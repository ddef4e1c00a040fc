import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Action } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

interface Props {
  text: string;
  tone?: 'muted' | 'ink' | 'danger';
  action?: Action;
}

/** One line about a form, low enough to stand in a footer over the keyboard. */
export function FormNote({ text, tone = 'muted', action }: Props): ReactElement {
  return (
    <View style={styles.note}>
      <Txt variant="caption" tone={tone} role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
        {text}
      </Txt>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
