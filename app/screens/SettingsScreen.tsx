import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountRows } from '@/components/accounts/AccountRows';
import { SupportRow } from '@/components/accounts/SupportRow';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { SafetyNotice } from '@/components/trip/SafetyNotice';
import { Band, Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { SPACE } from '@/constants/tokens';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/stores/session';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const member = useMember();
  return (
    <Page padded={false}>
      {member && (
        <>
          <AlertSettings />
          <Band />
        </>
      )}
      <RowGroup caption={t('settings.help')}>
        <SupportRow />
        <Row
          icon="library-outline"
          label={t('common:screens.Credits')}
          onPress={() => navigation.navigate('Credits')}
        />
        <View style={styles.notice}>
          <SafetyNotice />
        </View>
      </RowGroup>
      {member && (
        <>
          <Band />
          <AccountRows />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.lg, paddingTop: SPACE.sm } });
