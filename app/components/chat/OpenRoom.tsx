import type { RoomId } from '@waterspot/core/chat/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StaleNotice } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { SPACE } from '@/constants/tokens';
import { useChatOutbox } from '@/hooks/chat/useChatOutbox';
import { useChatRoom } from '@/hooks/chat/useChatRoom';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RoomChooser } from './RoomChooser';

/** Key it by room. */
export function OpenRoom({ roomId }: { roomId: RoomId }): ReactElement {
  const { t } = useTranslation('chat');
  const room = useChatRoom(roomId);
  const outbox = useChatOutbox(roomId, room);
  const { messages, reconnecting, failure, retry } = room;
  return (
    <Page scroll={false} footer={<Composer roomId={roomId} room={room} outbox={outbox} />}>
      <RoomChooser roomId={roomId} />
      {reconnecting && (
        <View role="status" style={styles.status}>
          <Notice icon="sync-outline" tone="accent" text={t('reconnecting')} />
        </View>
      )}
      {!reconnecting && messages && failure && <StaleNotice failure={failure} onRetry={retry} />}
      <MessageList room={room} outbox={outbox} />
    </Page>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm } });
