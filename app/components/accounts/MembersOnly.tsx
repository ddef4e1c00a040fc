import { useNavigation } from '@react-navigation/native';
import { Fragment, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/ui/Blank';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Page } from '@/components/ui/Page';
import { useDrafts } from '@/stores/drafts';
import { useSession } from '@/stores/session';

/** Mounts its children only for a member whose drafts have been read, so that a form opens with its draft. */
export function MembersOnly({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const restored = useSession((state) => state.restored);
  const memberId = useSession((state) => state.member?.id);
  const draftsRestored = useSyncExternalStore(useDrafts.persist.onFinishHydration, useDrafts.persist.hasHydrated);

  if (memberId !== undefined && draftsRestored) return <Fragment key={memberId}>{children}</Fragment>;
  return (
    <Page padded={false}>
      {restored && memberId === undefined ? (
        <Blank
          icon="person-circle-outline"
          title={t('membersOnly.title')}
          hint={t('membersOnly.hint')}
          action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <LoadingCards />
      )}
    </Page>
  );
}
