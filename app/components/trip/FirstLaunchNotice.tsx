import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, FLOATING } from '@/constants/tokens';
import { dismissSafetyNotice, useSafetyNotice } from '@/stores/safetyNotice';
import { SafetyNotice } from './SafetyNotice';

/** The safety notice as a floating card, until it has been dismissed once on this device. */
export function FirstLaunchNotice(): ReactElement | null {
  const { t } = useTranslation('trip');
  const due = useSafetyNotice((notice) => notice.status === 'due');
  if (!due) return null;
  return (
    <View style={styles.card}>
      <SafetyNotice action={{ label: t('safety.dismiss'), onPress: dismissSafetyNotice }} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { ...FLOATING, borderRadius: CORNER.md } });
