import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FirstLaunchNotice } from '@/components/trip/FirstLaunchNotice';
import { SPACE } from '@/constants/tokens';
import { IncompleteLine } from './IncompleteLine';
import { SavedLine } from './SavedLine';

interface Props {
  /** How high the safety notice may grow before it scrolls. Null where it has to wait for more room. */
  noticeRoom: number | null;
  onHeight: (height: number) => void;
}

/** What stands under the chips, and is usually nothing: the state of the saved spots, and the first launch's notice. */
export function MapNotes({ noticeRoom, onHeight }: Props): ReactElement {
  return (
    <View style={styles.notes} onLayout={({ nativeEvent }) => onHeight(Math.round(nativeEvent.layout.height))}>
      <SavedLine />
      <IncompleteLine />
      {noticeRoom !== null && (
        <ScrollView style={[styles.notice, { maxHeight: noticeRoom }]}>
          <FirstLaunchNotice />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.hair, pointerEvents: 'box-none' },
  notice: { flexGrow: 0 },
});
