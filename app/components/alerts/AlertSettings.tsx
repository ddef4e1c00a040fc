import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Row, RowGroup } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { askAlertPermission, useAlertPermission } from '@/stores/alertPermission';
import { useMember } from '@/stores/session';
import { failureText } from '@/utils/words/failureText';
import { notify } from '@/utils/notify';
import { AlertToggle } from './AlertToggle';

/** The Alerts group of Settings. A guest has none. */
export function AlertSettings(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { t: common } = useTranslation();
  const member = useMember();
  const permission = useAlertPermission();
  if (!member) return null;

  const ask = (): void => void askAlertPermission(t('title')).catch((error) => notify(failureText(error), 'error'));
  const shared = { member, systemOff: permission === 'denied', onTurnedOn: ask };
  return (
    <RowGroup caption={t('title')}>
      <AlertToggle setting="notifyComments" icon="chatbox-ellipses-outline" {...shared} />
      <AlertToggle setting="notifyChat" icon="chatbubbles-outline" {...shared} />
      {permission === 'unasked' && (
        <Row icon="notifications-outline" label={t('allow')} hint={t('allowHint')} onPress={ask} />
      )}
      {permission === 'denied' && (
        <Row
          icon="notifications-off-outline"
          label={common('openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      <Txt variant="caption" tone="muted" style={styles.note}>
        {t('openAppOnly')}
      </Txt>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
