import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE, type Tone } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

export interface RowContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** A second name, under the title. */
  reading?: string;
  detail?: string;
  distance?: string;
}

export function SuggestionRow({
  icon,
  tone = 'muted',
  title,
  reading,
  detail,
  distance,
  onPress,
}: RowContent & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Tap label={[title, reading, detail, distance].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Txt variant={detail ? 'strong' : 'body'}>{title}</Txt>
        {reading ? <Txt variant="caption">{reading}</Txt> : null}
        {detail ? (
          <Txt variant="caption" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      {distance ? (
        <Txt variant="caption" tone="muted">
          {distance}
        </Txt>
      ) : null}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.line,
  },
  words: { flex: 1 },
}));
