import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useServerConfig } from '@/hooks/accounts/useServerConfig';
import { notify } from '@/utils/notify';
import { openOutside } from '@/utils/device/outsideApps';

export function SupportRow(): ReactElement {
  const { t } = useTranslation('accounts');
  const config = useServerConfig();
  const url = config?.supportUrl;
  const row = { icon: 'chatbubbles-outline', label: t('settings.support') } as const;
  if (!url) return <Row {...row} hint={t(config ? 'settings.noSupport' : 'settings.supportUnknown')} />;

  const open = async (): Promise<void> => {
    if (!(await openOutside(url))) notify(t('settings.supportFailed'), 'error');
  };
  return <Row {...row} end={<Icon name="open-outline" size="sm" tone="muted" />} onPress={() => void open()} />;
}
