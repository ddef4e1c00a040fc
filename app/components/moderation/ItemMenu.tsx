import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useMember } from '@/stores/session';
import { MenuModal } from './MenuModal';
import type { MenuItem, MenuStep } from './menuSteps';

/** Every item's overflow menu: edit and delete on one's own; report, block and an operator's tools on other people's. */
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
      {step && <MenuModal item={item} step={step} onStep={setStep} />}
    </>
  );
}
