import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SosButton } from '@/components/trip/SosButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

/** The window width, in units of its text size, that three worded buttons need. */
const ROOM_FOR_WORDS = 375;

interface Props {
  onShowOnMap: () => void;
  onDirections: () => void;
}

export function SpotFooter({ onShowOnMap, onDirections }: Props): ReactElement {
  const { t } = useTranslation('spot');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.footer}>
      <SosButton />
      {width / fontScale >= ROOM_FOR_WORDS ? (
        <Button kind="secondary" label={t('showOnMap')} onPress={onShowOnMap} style={styles.grow} />
      ) : (
        <IconButton icon="map-outline" label={t('showOnMap')} onPress={onShowOnMap} style={styles.square} />
      )}
      <Button icon="navigate" label={t('directions')} onPress={onDirections} style={styles.grow} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  grow: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm },
  square: { width: SIZE.field, borderRadius: CORNER.md, borderWidth: 1, borderColor: palette.line },
}));
