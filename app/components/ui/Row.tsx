import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/tokens';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: 'ink' | 'danger';
  /** Makes the whole row a button, with a chevron unless `end` is given. */
  onPress?: () => void;
  end?: ReactNode;
}

export function Row({ label, hint, icon, tone = 'ink', onPress, end }: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone === 'ink' ? 'muted' : tone} />}
      <View style={styles.words}>
        <Txt tone={tone}>{label}</Txt>
        {hint !== undefined && (
          <Txt variant="caption" tone="muted">
            {hint}
          </Txt>
        )}
      </View>
      {end === undefined && onPress ? <Icon name="chevron-forward" size="sm" tone="muted" /> : end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap label={hint === undefined ? label : `${label}, ${hint}`} onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  );
}

export function RowGroup({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Txt variant="caption" tone="muted" role="heading" style={styles.caption}>
        {caption}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
  caption: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
