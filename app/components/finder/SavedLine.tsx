import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useOnline } from '@/hooks/device/useOnline';
import { useCatalogue } from '@/catalogue/store';
import { formatMoment } from '@/utils/words/formatTime';

/** The quiet line that says how old the spots are while the server is out of reach. */
export function SavedLine(): ReactElement | null {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const online = useOnline();
  const savedAt = useCatalogue((state) => (state.stale || !online ? state.savedAt : null));
  if (savedAt === null) return null;
  return (
    <View role="status" style={styles.line}>
      <Tag icon="cloud-offline-outline" text={t('saved', { time: formatMoment(savedAt, language) })} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { pointerEvents: 'none' } });
