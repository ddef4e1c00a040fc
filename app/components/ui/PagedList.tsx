import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import type { PagedRead } from '@/hooks/ui/usePaged';
import { LoadFailure } from './Blank';
import { Button } from './Button';
import { StaleNotice } from './Loaded';
import { LoadingCards } from './LoadingCards';

interface Props<T> {
  read: PagedRead<T>;
  row: (item: T) => ReactElement;
  /** A `Blank`. */
  empty: ReactElement;
  header?: ReactElement;
  /** Set inside a page that already scrolls. */
  inline?: boolean;
}

/** A paged list with its loading, empty, error and offline states. */
export function PagedList<T extends { id: string }>({
  read,
  row,
  empty,
  header,
  inline = false,
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [pulling, setPulling] = useState(false);
  const { items, failure, hasMore, fetchingMore, more, refetch } = read;
  const retry = (): void => void refetch();

  const top = (
    <>
      {header}
      {items && failure && <StaleNotice failure={failure} onRetry={retry} />}
    </>
  );
  const nothing = items ? empty : failure ? <LoadFailure failure={failure} onRetry={retry} /> : <LoadingCards />;
  const bottom = hasMore ? <Button kind="plain" label={t('showMore')} busy={fetchingMore} onPress={more} /> : null;

  if (inline) {
    return (
      <View>
        {top}
        {items?.length ? items.map((item) => <Fragment key={item.id}>{row(item)}</Fragment>) : nothing}
        {bottom}
      </View>
    );
  }
  return (
    <FlatList
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={top}
      ListEmptyComponent={nothing}
      ListFooterComponent={bottom}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onEndReached={failure ? undefined : more}
      refreshing={pulling}
      onRefresh={() => {
        setPulling(true);
        void refetch().finally(() => setPulling(false));
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
