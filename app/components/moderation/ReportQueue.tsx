import type { QueueEntry, Verdict } from '@waterspot/core/moderation/queue';
import { REPORTS_TO_HIDE } from '@waterspot/core/moderation/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchQueue, sendVerdict } from '@/api/moderation';
import { Blank } from '@/components/ui/Blank';
import { BottomModal } from '@/components/ui/BottomModal';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { PagedList } from '@/components/ui/PagedList';
import { Tags, type TagLook } from '@/components/ui/Tag';
import { useWrite } from '@/hooks/forms/useWrite';
import { usePaged } from '@/hooks/ui/usePaged';
import { notify } from '@/utils/notify';
import { Answers, Entry } from './Entry';
import { QuestionStep } from './QuestionStep';
import { refreshAfter } from './refreshShown';
import { ReportedContent } from './ReportedContent';

function EntryTags({ entry: { targetType, hidden, reasons } }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const tags: TagLook[] = [{ text: t(`kind.${targetType}`), tone: 'accent' }];
  if (hidden) {
    tags.push({
      text: t(targetType === 'user' ? 'console.muted' : 'common:hidden'),
      icon: 'eye-off-outline',
      tone: 'danger',
    });
  }
  for (const { reason, count } of reasons) {
    tags.push({ text: `${t(`reasons.${reason}`)} × ${count}`, tone: reason === 'danger' ? 'danger' : 'muted' });
  }
  if (reasons.length === 0) tags.push({ text: t('console.noReports') });
  return <Tags tags={tags} />;
}

function WaitingEntry({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const [asking, setAsking] = useState<'remove' | 'suspend' | null>(null);
  const { hidden, reasons } = entry;
  const target = { type: entry.targetType, id: entry.targetId };
  const { run, busy } = useWrite(
    (verdict: Verdict) => refreshAfter(sendVerdict(target, { verdict, ifWaiting: true })),
    () => notify(t('console.saved')),
  );
  const close = (): void => setAsking(null);
  const remove = (): void => {
    close();
    run('remove');
  };
  const isMember = target.type === 'user';
  const undo = isMember ? 'console.unmute' : 'console.restore';
  const mute = { label: t(hidden ? 'console.keepMuted' : 'console.mute'), onPress: () => run('remove') };
  const no = isMember ? mute : { label: t('remove.confirm'), onPress: () => setAsking('remove') };
  return (
    <Entry>
      <EntryTags entry={entry} />
      <ReportedContent entry={entry} />
      <Answers
        busy={busy}
        yes={{ label: t(hidden ? undo : 'console.dismiss'), onPress: () => run('restore') }}
        no={isMember && reasons.length === 0 ? undefined : no}
      />
      {entry.hasAuthor && !entry.suspended && (
        <Button
          kind="plain"
          label={t(isMember ? 'suspend.confirm' : 'suspend.action')}
          onPress={() => setAsking('suspend')}
        />
      )}
      {asking === 'remove' && (
        <Confirm
          danger
          title={t('remove.title')}
          text={t('remove.text')}
          action={t('remove.confirm')}
          onConfirm={remove}
          onClose={close}
        />
      )}
      {asking === 'suspend' && (
        <BottomModal title={t('suspend.title', { name: entry.nickname ?? t('common:deletedUser') })} onClose={close}>
          <QuestionStep question="suspend" item={{ target, authorId: null }} onClose={close} />
        </BottomModal>
      )}
    </Entry>
  );
}

export function ReportQueue(): ReactElement {
  const { t } = useTranslation('moderation');
  const hint = t('console.noQueueHint', { people: REPORTS_TO_HIDE });
  return (
    <PagedList
      read={usePaged(['me', 'console', 'reports'], fetchQueue)}
      row={(entry) => <WaitingEntry entry={entry} />}
      empty={<Blank icon="shield-checkmark-outline" title={t('console.noQueue')} hint={hint} />}
    />
  );
}
