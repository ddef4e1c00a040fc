import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileCard } from '@/components/accounts/ProfileCard';
import { ConsoleRow } from '@/components/moderation/ConsoleRow';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Band, Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { useSession } from '@/stores/session';

const ICONS = {
  Favorites: 'heart-outline',
  MySpots: 'location-outline',
  MyReservations: 'calendar-outline',
  MyEdits: 'create-outline',
  MyPosts: 'document-text-outline',
  MyReviews: 'star-outline',
  MyComments: 'chatbubble-outline',
  Blocks: 'ban-outline',
  Settings: 'settings-outline',
} as const;

function LinkRow({ to }: { to: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Row icon={ICONS[to]} label={t(`screens.${to}`)} onPress={() => navigation.navigate(to)} />;
}

export function MyScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { restored, member } = useSession();
  return (
    <Page padded={false}>
      {restored ? <ProfileCard member={member} /> : <LoadingCards count={1} />}
      <Band />
      {member && (
        <>
          <RowGroup caption={t('my.activity')}>
            <LinkRow to="Favorites" />
            <LinkRow to="MySpots" />
            <LinkRow to="MyReservations" />
            <LinkRow to="MyEdits" />
            <LinkRow to="MyPosts" />
            <LinkRow to="MyReviews" />
            <LinkRow to="MyComments" />
          </RowGroup>
          <Band />
        </>
      )}
      <RowGroup caption={t('my.manage')}>
        {member && <LinkRow to="Blocks" />}
        {member?.role === 'operator' && <ConsoleRow />}
        <LinkRow to="Settings" />
      </RowGroup>
    </Page>
  );
}
