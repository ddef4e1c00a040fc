import type { ChatMessage } from '@waterspot/core/chat/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useMember } from '@/stores/session';

interface Props {
  message: ChatMessage;
  onDelete: (id: string) => Promise<void>;
}

export function Bubble({ text, own, testID }: { text: string; own: boolean; testID?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, own && styles.own]}>
      <Txt testID={testID}>{text}</Txt>
    </View>
  );
}

export function MessageRow({ message, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { id, authorId, text, mediaId } = message;
  const own = useMember()?.id === authorId;
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Byline item={message} />
        {mediaId !== null && <MediaStrip ids={[mediaId]} />}
        <Bubble text={text} own={own} testID="chat-text" />
      </View>
      <ItemMenu
        target={{ type: 'chat', id }}
        authorId={authorId}
        nickname={message.nickname}
        onDelete={() => onDelete(id)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  content: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.sunken,
  },
  own: { backgroundColor: palette.accentTint },
}));
