import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useMember } from '@/stores/session';
import { MenuModal, type MenuItem, type MenuStep } from './MenuModal';

/** The overflow menu of every item: edit and delete on one's own, report and block on other people's. */
export function ItemMenu(item: MenuItem): ReactElement | null {
  const { t } = useTranslation('moderation');
  const { target, authorId, onEdit, onDelete } = item;
  const [step, setStep] = useState<MenuStep | null>(null);
  const own = useMember()?.id === authorId;
  if (own && !onEdit && !onDelete) return null;
  return (
    <>
      <IconButton
        label={t(`menu.${target.type}`)}
        icon="ellipsis-horizontal"
        tone="muted"
        onPress={() => setStep('choose')}
      />
      {/* A guest may turn out to be the author once they have signed in. */}
      {step && <MenuModal {...item} own={own} step={own && step !== 'delete' ? 'choose' : step} onStep={setStep} />}
    </>
  );
}
