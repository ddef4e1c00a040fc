import { useIsFocused } from '@react-navigation/native';
import type { Target } from '@waterspot/core/content/authored';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blockMember } from '@/api/moderation';
import { BottomModal } from '@/components/ui/BottomModal';
import { Row } from '@/components/ui/Row';
import { useAsMember } from '@/hooks/useAsMember';
import { notify } from '@/utils/notify';
import { ConfirmStep } from './ConfirmStep';
import { closeMenu, showMenu, type MenuStep } from './openMenu';
import { refreshShown } from './refreshShown';
import { ReportStep } from './ReportStep';

export interface MenuItem {
  target: Target;
  /** Null for a spot, and once the author has left. */
  authorId: string | null;
  onEdit?: () => void;
  /** Run as a write, after the member has confirmed. */
  onDelete?: () => Promise<unknown>;
}

function Choices({ target, authorId, own, onEdit, onDelete }: MenuItem & { own: boolean }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const asMember = useAsMember();
  const goTo = (step: MenuStep) => (): void => {
    closeMenu();
    asMember(() => showMenu(target, step));
  };
  const edit = (): void => {
    closeMenu();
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
export function MenuModal({ step, ...item }: MenuItem & { own: boolean; step: MenuStep }): ReactElement | null {
  const { t } = useTranslation(['moderation', 'common']);
  const { target, authorId, onDelete } = item;
  // The same item can also be on a screen that is covered.
  if (!useIsFocused()) return null;

  const finishWith = (message: string) => (): void => {
    closeMenu();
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
    <BottomModal title={titles[step]} padded={step !== 'choose'} onClose={closeMenu}>
      {step === 'choose' && <Choices {...item} />}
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
        />
      )}
      {step === 'delete' && onDelete && (
        <ConfirmStep text={t('delete.text')} action={t('common:delete')} send={onDelete} onDone={closeMenu} />
      )}
    </BottomModal>
  );
}
