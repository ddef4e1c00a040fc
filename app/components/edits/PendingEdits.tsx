import { moveOf, namesIn } from '@waterspot/core/edits/changes';
import { editDecisionSchema, type EditDecision, type PendingEdit } from '@waterspot/core/edits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchPendingEdits, sendEditDecision } from '@/api/edits';
import { useSpot } from '@/catalogue/store';
import { Byline } from '@/components/content/Byline';
import { DraftNote } from '@/components/forms/DraftNotes';
import { TextField } from '@/components/forms/TextField';
import { Answers, Entry } from '@/components/moderation/Entry';
import { refreshAfter } from '@/components/moderation/refreshShown';
import { Blank } from '@/components/ui/Blank';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { usePaged } from '@/hooks/ui/usePaged';
import { notify } from '@/utils/notify';
import { EditSummary } from './EditSummary';
import { MoveMap } from './MoveMap';

function PendingEntry({ edit }: { edit: PendingEdit }): ReactElement {
  const { t } = useTranslation('moderation');
  const draft = useDraftForm({
    name: `decision/${edit.id}`,
    schema: editDecisionSchema,
    defaults: { status: 'approved', note: '' },
    replaces: true,
    send: (decision) => refreshAfter(sendEditDecision(edit.id, decision)),
    onDone: (_, { status }) => notify(t(`console.decided.${status}`)),
  });
  const spot = useSpot(edit.spotId);
  const move = spot && moveOf(spot, edit.changes);
  const { form, submit } = draft;
  const busy = draft.running !== undefined;
  const answer = (status: EditDecision['status']) => (): void => {
    form.setValue('status', status);
    submit();
  };
  return (
    <Entry>
      <Byline item={{ ...edit, hidden: false }} />
      <EditSummary edit={edit} changedSince={edit.changedSince} />
      {move && <MoveMap spot={spot} move={move} />}
      {namesIn(edit.changedSince).length > 0 && (
        <Notice tone="accent" icon="warning-outline" text={t('console.changedSince')} />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('console.note')}
        hint={t('console.noteHint')}
        readOnly={busy}
      />
      <DraftNote draft={draft} />
      <Answers
        busy={busy}
        yes={{ label: t('console.approve'), onPress: answer('approved') }}
        no={{ label: t('console.reject'), onPress: answer('rejected') }}
      />
    </Entry>
  );
}

export function PendingEdits(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <PagedList
      read={usePaged(['me', 'console', 'edits'], fetchPendingEdits)}
      row={(edit) => <PendingEntry edit={edit} />}
      empty={<Blank icon="checkmark-done-outline" title={t('console.noEdits')} hint={t('console.noEditsHint')} />}
    />
  );
}
