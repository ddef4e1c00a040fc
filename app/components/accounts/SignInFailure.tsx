import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, type Action } from '@/components/ui/Notice';
import { failureText } from '@/utils/words/failureText';

export function SignInFailure({ failure, action }: { failure: Error | null; action?: Action }): ReactElement | null {
  const { t } = useTranslation('accounts');
  if (failure === null) return null;
  return (
    <View role="alert">
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('failed')}
        text={failureText(failure)}
        action={action}
      />
    </View>
  );
}
