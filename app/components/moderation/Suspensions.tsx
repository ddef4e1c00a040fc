import type { Suspension } from '@waterspot/core/moderation/suspensions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchSuspensions, liftSuspension } from '@/api/moderation';
import { Byline } from '@/components/content/Byline';
import { Blank } from '@/components/ui/Blank';
import { PagedList } from '@/components/ui/PagedList';
import { Txt } from '@/components/ui/Txt';
import { useWrite } from '@/hooks/forms/useWrite';
import { usePaged } from '@/hooks/ui/usePaged';
import { notify } from '@/utils/notify';
import { Answers, Entry } from './Entry';
import { refreshAfter } from './refreshShown';

function SuspensionEntry({ suspension }: { suspension: Suspension }): ReactElement {
  const { t } = useTranslation('moderation');
  const { run, busy } = useWrite(
    () => refreshAfter(liftSuspension(suspension.id)),
    () => notify(t('suspend.lifted')),
  );
  return (
    <Entry>
      <Byline item={{ ...suspension, hidden: false }} />
      <Txt tone="muted">{t('suspend.takenDown', { items: suspension.takenDown })}</Txt>
      <Answers busy={busy} yes={{ label: t('suspend.lift'), onPress: () => run() }} />
    </Entry>
  );
}

export function Suspensions(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <PagedList
      read={usePaged(['me', 'console', 'suspensions'], fetchSuspensions)}
      row={(suspension) => <SuspensionEntry suspension={suspension} />}
      empty={<Blank icon="person-remove-outline" title={t('suspend.none')} hint={t('suspend.noneHint')} />}
    />
  );
}
