import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomModal } from './BottomModal';
import { Button } from './Button';
import { Txt } from './Txt';

interface Props {
  title: string;
  text?: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** The label of the one that does not, where "Cancel" would mislead. */
  refusal?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. `Alert` would do nothing in a browser. */
export function Confirm({
  title,
  text,
  action,
  refusal,
  danger = false,
  busy,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomModal title={title} onClose={onClose}>
      {text !== undefined && <Txt>{text}</Txt>}
      <Button kind={danger ? 'danger' : 'primary'} label={action} busy={busy} onPress={onConfirm} />
      <Button kind="secondary" label={refusal ?? t('cancel')} onPress={onClose} />
    </BottomModal>
  );
}
