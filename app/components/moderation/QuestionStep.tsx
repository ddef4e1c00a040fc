import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blockMember, sendVerdict, suspendAuthor } from '@/api/moderation';
import { withdrawSpot } from '@/api/ownItems';
import { notify } from '@/utils/notify';
import { ConfirmStep } from './ConfirmStep';
import type { MenuItem, Question } from './menuSteps';
import { refreshShown } from './refreshShown';

/** Each makes its write, and gives what to tell the member, if anything. */
const WRITES: Record<Question, (item: MenuItem, t: TFunction<'moderation'>) => Promise<string | null>> = {
  delete: async ({ onDelete }) => onDelete?.().then(() => null) ?? null,
  withdraw: async ({ target }, t) => t((await withdrawSpot(target.id)).removed ? 'withdraw.gone' : 'withdraw.stays'),
  block: async ({ authorId }, t) => (authorId === null ? null : blockMember(authorId).then(() => t('block.done'))),
  remove: ({ target }, t) => sendVerdict(target, { verdict: 'remove' }).then(() => t('console.saved')),
  suspend: ({ target }, t) => suspendAuthor(target).then(() => t('suspend.done')),
};

interface Props {
  question: Question;
  item: MenuItem;
  onClose: () => void;
}

export function QuestionStep({ question, item, onClose }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const finish = (message: string | null): void => {
    onClose();
    if (message === null) return;
    notify(message);
    void refreshShown();
  };
  return (
    <ConfirmStep
      text={t(`${question}.text`)}
      action={t(`${question}.confirm`)}
      send={() => WRITES[question](item, t)}
      onDone={finish}
      onCancel={onClose}
    />
  );
}
