import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpotChooser } from '@/components/spots/SpotChooser';
import { useChipStyles } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useSpotName } from '@/hooks/spots/useSpotName';

interface Props {
  spotId: string | null;
  onChange: (spotId: string | null) => void;
  chooseLabel: string;
  clearLabel: string;
}

/** Holds one spot or none: a post's tag, or the board's filter. */
export function SpotSlot({ spotId, onChange, chooseLabel, clearLabel }: Props): ReactElement {
  const { t } = useTranslation('board');
  const chip = useChipStyles();
  const name = useSpotName(spotId);
  const [choosing, setChoosing] = useState(false);
  const filled = spotId !== null;
  useCataloguePolling(filled && name === undefined);

  const text = filled ? (name ?? t('unnamedSpot')) : chooseLabel;
  return (
    <View style={styles.slot}>
      <Tap
        label={filled ? `${text}, ${chooseLabel}` : text}
        onPress={() => setChoosing(true)}
        style={[chip.chip, chip.inLine, filled && chip.on, styles.shrink]}
      >
        <Icon name={filled ? 'location' : 'location-outline'} size="sm" tone={filled ? 'accent' : 'muted'} />
        <Txt variant="label" tone={filled ? 'accent' : 'ink'} style={styles.shrink}>
          {text}
        </Txt>
      </Tap>
      {filled && <IconButton label={clearLabel} icon="close" tone="muted" onPress={() => onChange(null)} />}
      {choosing && (
        <SpotChooser
          onClose={() => setChoosing(false)}
          onPick={({ id }) => {
            setChoosing(false);
            onChange(id);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { flexDirection: 'row', alignItems: 'center' }, shrink: { flexShrink: 1 } });
