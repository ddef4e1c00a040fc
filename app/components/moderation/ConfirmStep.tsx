import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useWrite } from '@/hooks/forms/useWrite';
import { useRowsSettling } from '@/hooks/ui/useRowsSettling';
import { FailureLine } from './FailureLine';

interface Props<Output> {
  text: string;
  action: string;
  send: () => Promise<Output>;
  onDone: (output: Output) => void;
  onCancel: () => void;
}

export function ConfirmStep<Output>({ text, action, send, onDone, onCancel }: Props<Output>): ReactElement {
  const { t } = useTranslation();
  const { run, busy, failure } = useWrite(send, onDone);
  const settling = useRowsSettling();
  return (
    <>
      <Txt>{text}</Txt>
      <FailureLine failure={failure} />
      <Button kind="danger" label={action} busy={busy} disabled={settling} onPress={run} />
      <Button kind="secondary" label={t('cancel')} onPress={onCancel} />
    </>
  );
}
