import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Txt } from './Txt';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  text: string;
  title?: string;
  icon?: IconName;
  tone?: 'muted' | 'accent' | 'danger';
  action?: Action;
}

/** A tinted banner that explains something in place. */
export function Notice({
  text,
  title,
  icon = 'information-circle-outline',
  tone = 'muted',
  action,
}: Props): ReactElement {
  const backgroundColor = usePalette()[tone === 'muted' ? 'sunken' : (`${tone}Tint` as const)];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          {title !== undefined && (
            <Txt variant="label" tone={tone === 'muted' ? 'ink' : tone}>
              {title}
            </Txt>
          )}
          <Txt variant={tone === 'danger' ? 'body' : 'caption'}>{text}</Txt>
        </View>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.md,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, justifyContent: 'center', gap: SPACE.hair },
});
