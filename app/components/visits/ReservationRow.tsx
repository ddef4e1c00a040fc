import { useNavigation } from '@react-navigation/native';
import { seoulClock } from '@waterspot/core/seoulTime';
import type { Reservation } from '@waterspot/core/visits/reservation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useSpotName } from '@/hooks/spots/useSpotName';
import { CancelReservation } from './CancelReservation';
import { reservationText } from './slotWords';

export function ReservationRow({ reservation, now }: { reservation: Reservation; now: number }): ReactElement {
  const { t } = useTranslation(['visits', 'spot']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { spotId, date, status } = reservation;
  const name = useSpotName(spotId) ?? t('spot:gone');
  const when = reservationText(reservation, useLanguage());
  // It can be cancelled all day, since that is how a member moves a missed hour to a later one.
  const standing = status === 'active' && date < seoulClock(now).date ? 'past' : status;
  const standingText = t(`status.${standing}`);
  return (
    <View style={styles.row}>
      <Tap
        label={`${name}, ${when}, ${standingText}`}
        onPress={() => navigation.navigate('Spot', { id: spotId })}
        style={styles.words}
      >
        <Txt variant="name">{name}</Txt>
        <Txt tone="muted">{when}</Txt>
        <Tag text={standingText} tone={standing === 'active' ? 'accent' : 'muted'} />
      </Tap>
      {standing === 'active' && <CancelReservation reservation={reservation} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.md, padding: SPACE.lg, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  words: { gap: SPACE.xs },
}));
