import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { SIZE, SPACE } from '@/constants/tokens';
import type { Attachments } from '@/hooks/forms/useAttachments';
import { AttachedFile } from './AttachedFile';
import { MediaSources } from './MediaSources';
import { allowedText, ruleLabel } from './ruleWords';

/** A form's photos and video. */
export function MediaField({ attachments, error }: { attachments: Attachments; error?: string }): ReactElement {
  const { rule, items } = attachments;
  return (
    <Field label={ruleLabel(rule)} hint={allowedText(rule)} error={error}>
      <View style={styles.parts}>
        {items.length > 0 && (
          <View style={styles.files}>
            {items.map((item) => (
              <AttachedFile key={item.key} attachments={attachments} item={item} size={SIZE.picture} />
            ))}
          </View>
        )}
        <MediaSources attachments={attachments} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.sm },
  files: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
