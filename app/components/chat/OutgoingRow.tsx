import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiFailure } from '@/api/http';
import { ProgressNote } from '@/components/forms/DraftNotes';
import { FormNote } from '@/components/forms/FormNote';
import { DraftThumb } from '@/components/media/AttachedFile';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/tokens';
import { outgoingText } from '@/hooks/chat/useChatOutbox';
import { useSend } from '@/hooks/forms/useSend';
import { readChanges } from '@/stores/attachments';
import { dropFormDraft, type DraftName } from '@/stores/formDrafts';
import { failureText } from '@/utils/words/failureText';
import { Bubble } from './MessageRow';

interface Props {
  name: DraftName;
  muted: boolean;
  onRetry: () => void;
}

/** One of the member's messages that the server does not have yet. */
export function OutgoingRow({ name, muted, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'sending', 'common']);
  const { running, failure, inDoubt } = useSend(name);
  const [photo] = readChanges(name).added;
  const outdated = failure instanceof ApiFailure && failure.code === 'muted' && !muted;
  const reason = failure && !outdated ? failureText(failure) : '';
  return (
    <View testID="chat-outgoing" style={styles.row}>
      {photo && <DraftThumb item={photo} />}
      <Bubble own text={outgoingText(name)} />
      {running ? (
        <ProgressNote send={running} />
      ) : (
        <>
          <FormNote tone={inDoubt ? 'muted' : 'danger'} text={inDoubt ? t('noReply') : t('notSent', { reason })} />
          <View style={styles.actions}>
            <Button kind="plain" label={t('common:retry')} onPress={onRetry} />
            <Button kind="plain" label={t('sending:discard')} onPress={() => dropFormDraft(name)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginLeft: -SPACE.sm },
});
