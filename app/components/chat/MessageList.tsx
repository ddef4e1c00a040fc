import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, ScrollView, StyleSheet } from 'react-native';
import { Blank, LoadFailure } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { SIZE } from '@/constants/tokens';
import type { ChatRoom } from '@/hooks/chat/useChatRoom';
import { MessageRow } from './MessageRow';

/** New messages move the list only for someone who is at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: SIZE.picture };

export function MessageList({ room }: { room: ChatRoom }): ReactElement {
  const { t } = useTranslation('chat');
  const { messages, failure, hasOlder, fetchingOlder, readOlder, retry, remove } = room;
  const tabIndex = Platform.OS === 'web' ? 0 : undefined;

  if (!messages?.length && !hasOlder) {
    return (
      <ScrollView tabIndex={tabIndex} contentContainerStyle={styles.fill}>
        {messages && <Blank icon="chatbubbles-outline" title={t('empty')} hint={t('emptyHint')} />}
        {!messages && (failure ? <LoadFailure failure={failure} onRetry={retry} /> : <LoadingCards />)}
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={tabIndex}
      data={[...(messages ?? [])].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow message={item} onDelete={remove} />}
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
