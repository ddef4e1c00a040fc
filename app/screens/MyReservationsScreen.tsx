import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { ReservationRow } from '@/components/visits/ReservationRow';
import { useNow } from '@/hooks/device/useNow';
import { useMyReservations } from '@/hooks/visits/useReservations';
import type { ScreenProps } from '@/constants/routes';

export function MyReservationsScreen({ navigation }: ScreenProps<'MyReservations'>): ReactElement {
  const { t } = useTranslation(['visits', 'spot']);
  const reservations = useMyReservations();
  const now = useNow();
  const toMap = { label: t('spot:toMap'), onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) };
  return (
    <Page scroll={false}>
      <PagedList
        read={reservations}
        row={(reservation) => <ReservationRow reservation={reservation} now={now} />}
        empty={
          <Blank icon="calendar-outline" title={t('noReservations')} hint={t('noReservationsHint')} action={toMap} />
        }
      />
    </Page>
  );
}
