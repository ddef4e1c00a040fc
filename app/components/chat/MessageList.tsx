import type { ChatMessage } from '@waterspot/core/chat/messages';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';
import { Blank, LoadFailure } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { SIZE } from '@/constants/tokens';
import type { ChatOutbox } from '@/hooks/chat/useChatOutbox';
import type { ChatRoom } from '@/hooks/chat/useChatRoom';
import type { DraftName } from '@/stores/formDrafts';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

/** New messages move the list only for someone who is at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: SIZE.picture };

export function MessageList({ room, outbox }: { room: ChatRoom; outbox: ChatOutbox }): ReactElement {
  const { t } = useTranslation('chat');
  const { messages, failure, hasOlder, fetchingOlder, readOlder, retry, remove, muted } = room;
  const tabIndex = Platform.OS === 'web' ? 0 : undefined;
  const rows = [...(messages ?? []), ...outbox.names].reverse();
  const list = useRef<FlatList<ChatMessage | DraftName>>(null);
  // The member's own message is shown wherever they had scrolled to: as it is queued, and as the last one arrives.
  const lastQueued = outbox.names.at(-1);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [lastQueued]);

  if (rows.length === 0 && !hasOlder) {
    return (
      <ScrollView tabIndex={tabIndex} contentContainerStyle={styles.fill}>
        {messages && <Blank icon="chatbubbles-outline" title={t('empty')} hint={t('emptyHint')} />}
        {!messages && (failure ? <LoadFailure failure={failure} onRetry={retry} /> : <LoadingCards />)}
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={tabIndex}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <OutgoingRow
            name={item}
            muted={muted}
            onRetry={() => outbox.send(outbox.names.slice(outbox.names.indexOf(item)))}
          />
        ) : (
          <MessageRow message={item} onDelete={remove} />
        )
      }
      ListFooterComponent={
        hasOlder ? <Button kind="plain" label={t('older')} busy={fetchingOlder} onPress={readOlder} /> : null
      }
      onEndReached={hasOlder && !failure ? readOlder : undefined}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
