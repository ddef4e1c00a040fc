import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '@/catalogue/store';
import { Tag } from '@/components/ui/Tag';

/** Says so while part of the saved catalogue is lost, since the map would otherwise pass for complete. */
export function IncompleteLine(): ReactElement | null {
  const { t } = useTranslation('map');
  if (!useCatalogue((state) => state.incomplete)) return null;
  return (
    <View role="status" style={styles.line}>
      <Tag icon="alert-circle-outline" tone="accent" text={t('incomplete')} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { pointerEvents: 'none' } });
