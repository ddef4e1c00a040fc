import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type Action } from '@/components/ui/Notice';

export function SafetyNotice({ action }: { action?: Action }): ReactElement {
  const { t } = useTranslation('trip');
  return (
    <Notice icon="warning-outline" tone="accent" title={t('safety.title')} text={t('safety.text')} action={action} />
  );
}
