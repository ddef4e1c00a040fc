import type { Target } from '@waterspot/core/content/authored';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blockMember } from '@/api/moderation';
import { BottomModal } from '@/components/ui/BottomModal';
import { Row } from '@/components/ui/Row';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { notify } from '@/utils/notify';
import { ConfirmStep } from './ConfirmStep';
import { refreshShown } from './refreshShown';
import { ReportStep } from './ReportStep';

export type MenuStep = 'choose' | 'delete' | 'report' | 'reportAuthor' | 'block';

export interface MenuItem {
  target: Target;
  /** Null for a spot, and once the author has left. */
  authorId: string | null;
  onEdit?: () => void;
  /** Run as a write, after the member has confirmed. */
  onDelete?: () => Promise<unknown>;
}

interface Props extends MenuItem {
  own: boolean;
  step: MenuStep;
  /** Null closes the menu. */
  onStep: (step: MenuStep | null) => void;
}

function Choices({ target, authorId, own, onEdit, onDelete, onStep }: Props): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const asMember = useAsMember();
  const goTo = (step: MenuStep) => (): void => {
    // For a guest the menu makes way for Sign In, and comes back afterwards.
    onStep(null);
    asMember(() => onStep(step));
  };
  const edit = (): void => {
    onStep(null);
    onEdit?.();
  };

  if (own) {
    return (
      <>
        {onEdit && <Row icon="create-outline" label={t('common:edit')} onPress={edit} />}
        {onDelete && <Row icon="trash-outline" tone="danger" label={t('common:delete')} onPress={goTo('delete')} />}
      </>
    );
  }
  return (
    <>
      <Row icon="flag-outline" label={t(`report.${target.type}`)} onPress={goTo('report')} />
      {authorId !== null && (
        <>
          <Row icon="person-outline" label={t('report.user')} onPress={goTo('reportAuthor')} />
          <Row icon="ban-outline" tone="danger" label={t('block.action')} onPress={goTo('block')} />
        </>
      )}
    </>
  );
}

/** One modal whose content changes, because iOS does not show a second while the first is leaving. */
export function MenuModal(props: Props): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { target, authorId, onDelete, step, onStep } = props;
  const close = (): void => onStep(null);
  const finishWith = (message: string) => (): void => {
    close();
    notify(message);
    void refreshShown();
  };
  const titles: Record<MenuStep, string> = {
    choose: t(`kind.${target.type}`),
    delete: t('delete.title'),
    report: t(`report.${target.type}`),
    reportAuthor: t('report.user'),
    block: t('block.title'),
  };
  return (
    <BottomModal title={titles[step]} padded={step !== 'choose'} onClose={close}>
      {step === 'choose' && <Choices {...props} />}
      {step === 'report' && <ReportStep target={target} onDone={finishWith(t('report.sent'))} />}
      {step === 'reportAuthor' && authorId !== null && (
        <ReportStep target={{ type: 'user', id: authorId }} onDone={finishWith(t('report.sent'))} />
      )}
      {step === 'block' && authorId !== null && (
        <ConfirmStep
          text={t('block.text')}
          action={t('block.confirm')}
          send={() => blockMember(authorId)}
          onDone={finishWith(t('block.done'))}
          onCancel={close}
        />
      )}
      {step === 'delete' && onDelete && (
        <ConfirmStep
          text={t('delete.text')}
          action={t('common:delete')}
          send={onDelete}
          onDone={close}
          onCancel={close}
        />
      )}
    </BottomModal>
  );
}
