import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchBacklog } from '@/api/moderation';
import { Row } from '@/components/ui/Row';

const REFRESH_MS = 60_000;

/** The way to the console, with how much waits there. */
export function ConsoleRow(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const { data } = useQuery({
    queryKey: ['me', 'console', 'backlog'],
    queryFn: fetchBacklog,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_MS,
  });
  return (
    <Row
      icon="shield-checkmark-outline"
      label={t('common:screens.Console')}
      hint={data && data.reported + data.edits > 0 ? t('console.backlog', data) : undefined}
      onPress={() => navigation.navigate('Console')}
    />
  );
}
