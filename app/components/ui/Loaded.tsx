import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { failureText } from '@/utils/words/failureText';
import { LoadFailure } from './Blank';
import { LoadingCards } from './LoadingCards';
import { Notice } from './Notice';

/** Stands over saved data that could not be refreshed. */
export function StaleNotice({ failure, onRetry }: { failure: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stale}>
      <Notice
        icon="cloud-offline-outline"
        title={t('showingSaved')}
        text={failureText(failure)}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** The loading, error and offline states of one read. */
export function Loaded<T>({
  read,
  children,
}: {
  read: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactElement {
  const { data, error, refetch } = read;
  const retry = (): void => void refetch();
  if (data === undefined) return error ? <LoadFailure failure={error} onRetry={retry} /> : <LoadingCards />;
  return (
    <>
      {error && <StaleNotice failure={error} onRetry={retry} />}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ stale: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm } });
