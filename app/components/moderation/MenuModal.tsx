import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomModal } from '@/components/ui/BottomModal';
import { notify } from '@/utils/notify';
import { MenuChoices } from './MenuChoices';
import type { MenuItem, MenuStep } from './menuSteps';
import { QuestionStep } from './QuestionStep';
import { refreshShown } from './refreshShown';
import { ReportStep } from './ReportStep';
import { useAuthor } from './useAuthor';

interface Props {
  item: MenuItem;
  step: MenuStep;
  /** Null closes the menu. */
  onStep: (step: MenuStep | null) => void;
}

/** One modal whose content changes, because iOS does not show a second while the first is leaving. */
export function MenuModal({ item, step: wanted, onStep }: Props): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const author = useAuthor(item);
  const close = (): void => onStep(null);
  // A guest may turn out to be the author once they have signed in.
  const step = author.own && wanted !== 'delete' && wanted !== 'withdraw' ? 'choose' : wanted;

  if (step === 'choose') {
    return (
      <BottomModal title={t(`kind.${item.target.type}`)} padded={false} onClose={close}>
        <MenuChoices item={item} author={author} onStep={onStep} />
      </BottomModal>
    );
  }
  if (step === 'report' || step === 'reportAuthor') {
    const target =
      step === 'reportAuthor' && item.authorId ? ({ type: 'user', id: item.authorId } as const) : item.target;
    const finish = (): void => {
      close();
      notify(t('report.sent'));
      void refreshShown();
    };
    return (
      <BottomModal title={t(`report.${target.type}`)} onClose={close}>
        <ReportStep target={target} onDone={finish} />
      </BottomModal>
    );
  }
  return (
    <BottomModal title={t(`${step}.title`, { name: author.nickname ?? t('common:deletedUser') })} onClose={close}>
      <QuestionStep question={step} item={item} onClose={close} />
    </BottomModal>
  );
}
