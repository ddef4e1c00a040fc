import type { Reading } from '@waterspot/core/search/reading/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';

interface Props {
  reading: Reading;
  /** Whether "near me" has nothing to measure from. */
  lacksPosition?: boolean;
}

/** Says where the results differ from what was typed: a guess, words left out, or no position to measure from. */
export function ReadingNotes({ reading, lacksPosition = false }: Props): ReactElement | null {
  const { t } = useTranslation('search');
  const { guesses, leftOut, parts } = reading;
  const notes = [
    ...guesses.map((guess) => t('guess', { ...guess })),
    // With nothing else to go on, the list says that nothing was found.
    ...(leftOut.length > 0 && parts.length > 0 ? [t('leftOut', { words: leftOut.join(', ') })] : []),
    ...(lacksPosition ? [t('noPosition')] : []),
  ];
  if (notes.length === 0) return null;
  return (
    <View aria-live="polite" style={styles.notes}>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="information-circle-outline" size="sm" tone="muted" />
          <Txt variant="caption" style={styles.text}>
            {note}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  note: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
