import type { FactChanges, FactName } from '@waterspot/core/edits/changes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { factText, type ChangeLine } from './factWords';

interface Props {
  lines: readonly ChangeLine[];
  /** The present value of each field that has changed since the request was made. */
  changedSince?: FactChanges;
  onUndo?: (names: FactName[]) => void;
}

export function ChangeList({ lines, changedSince = {}, onUndo }: Props): ReactElement {
  const { t } = useTranslation(['edits', 'moderation']);
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {lines.map(({ names, label, from, to }, at) => (
        <View key={at} style={styles.row}>
          <View style={styles.words}>
            <Txt variant="caption" tone="muted">
              {label}
            </Txt>
            <Txt tone="muted">
              {from} → <Txt variant="strong">{to}</Txt>
            </Txt>
            {names
              .filter((name) => name in changedSince)
              .map((name) => (
                <Txt key={name} variant="label" tone="accent">
                  {t('moderation:edit.nowHolds', { value: factText(changedSince, name) })}
                </Txt>
              ))}
          </View>
          {onUndo && (
            <IconButton
              label={t('undo', { label })}
              icon="arrow-undo-outline"
              tone="accent"
              onPress={() => onUndo(names)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.md, backgroundColor: palette.sunken },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
}));
