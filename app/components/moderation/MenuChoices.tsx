import type { Inspected } from '@waterspot/core/moderation/queue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendVerdict } from '@/api/moderation';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { useWrite } from '@/hooks/forms/useWrite';
import { useRowsSettling } from '@/hooks/ui/useRowsSettling';
import { notify } from '@/utils/notify';
import { failureText } from '@/utils/words/failureText';
import type { MenuItem, MenuStep } from './menuSteps';
import { refreshAfter } from './refreshShown';
import type { Author } from './useAuthor';

/** Null closes the menu. */
type OnStep = (step: MenuStep | null) => void;

function OperatorChoices({ inspected, onStep }: { inspected: Inspected; onStep: OnStep }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { targetType, targetId, hasAuthor, nickname, hidden, suspended } = inspected;
  const restore = useWrite(
    () => refreshAfter(sendVerdict({ type: targetType, id: targetId }, { verdict: 'restore' })),
    () => {
      onStep(null);
      notify(t('console.saved'));
    },
  );
  const author = nickname ?? t('common:deletedUser');
  return (
    <RowGroup caption={t('console.asOperator')}>
      {hidden && <Row icon="eye-outline" label={t('console.restore')} onPress={restore.run} />}
      <Row icon="trash-outline" tone="danger" label={t('remove.confirm')} onPress={() => onStep('remove')} />
      {hasAuthor && (
        <Row
          icon="person-remove-outline"
          tone={suspended ? 'ink' : 'danger'}
          label={t(suspended ? 'suspend.already' : 'suspend.action')}
          hint={author}
          onPress={suspended ? undefined : () => onStep('suspend')}
        />
      )}
    </RowGroup>
  );
}

export function MenuChoices({
  item,
  author,
  onStep,
}: {
  item: MenuItem;
  author: Author;
  onStep: OnStep;
}): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { target, authorId, onEdit, onDelete } = item;
  const asMember = useAsMember();
  // The question's red button comes up where the row that asked it was.
  useRowsSettling();
  const goTo = (step: MenuStep) => (): void => {
    // For a guest the menu makes way for Sign In, and comes back afterwards.
    onStep(null);
    asMember(() => onStep(step));
  };
  const edit = (): void => {
    onStep(null);
    onEdit?.();
  };

  if (author.own === undefined) return <LoadingCards count={1} />;
  if (author.own) {
    return (
      <>
        {onEdit && <Row icon="create-outline" label={t('common:edit')} onPress={edit} />}
        {onDelete && <Row icon="trash-outline" tone="danger" label={t('common:delete')} onPress={goTo('delete')} />}
        {target.type === 'spot' && (
          <Row icon="trash-outline" tone="danger" label={t('withdraw.action')} onPress={goTo('withdraw')} />
        )}
      </>
    );
  }
  return (
    <>
      {author.failure && <Notice text={failureText(author.failure)} />}
      <Row icon="flag-outline" label={t(`report.${target.type}`)} onPress={goTo('report')} />
      {authorId !== null && (
        <>
          <Row icon="person-outline" label={t('report.user')} onPress={goTo('reportAuthor')} />
          <Row icon="ban-outline" tone="danger" label={t('block.action')} onPress={goTo('block')} />
        </>
      )}
      {author.inspected && <OperatorChoices inspected={author.inspected} onStep={onStep} />}
    </>
  );
}
