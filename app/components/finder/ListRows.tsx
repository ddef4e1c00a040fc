import { unknownFacts, type Conditions } from '@waterspot/core/spots/filter';
import type { Position } from '@waterspot/core/geo/position';
import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpotCard } from '@/components/spots/SpotCard';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { factNoun } from '@/utils/words/spotWords';

/** A card that says which of the facts asked for are not known of its spot, if any. */
export function AnswerCard({
  spot,
  origin,
  asked,
}: {
  spot: Spot;
  origin: Position | null;
  asked: Conditions;
}): ReactElement {
  const { t } = useTranslation('map');
  const facts = unknownFacts(spot, asked).map(factNoun);
  const note = facts.length > 0 ? t('mayMatch.unknown', { facts: facts.join(', ') }) : undefined;
  return <SpotCard spot={spot} origin={origin} note={note} />;
}

interface Props {
  title: string;
  hint?: string;
  open: boolean;
  onPress: () => void;
}

/** A row of the list that opens more rows under it. */
export function GroupRow({ title, hint, open, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap label={hint ? `${title}. ${hint}` : title} aria-expanded={open} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Txt variant="label">{title}</Txt>
        {hint !== undefined && (
          <Txt variant="caption" tone="muted">
            {hint}
          </Txt>
        )}
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.sunken,
  },
  words: { flex: 1 },
}));
