import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/hooks/device/useOnline';
import { failureText } from '@/utils/words/failureText';

interface Props {
  label: string;
  /** From `useDraftForm`. */
  draft: { submit: () => void; busy: boolean; failure: Error | null };
}

/** A form's main action, for a page's footer. After a failure it says why, and becomes the retry. */
export function SubmitButton({ label, draft: { submit, busy, failure } }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      {(failure !== null || !online) && (
        <Txt variant="caption" tone={failure ? 'danger' : 'muted'}>
          {failure ? failureText(failure) : t('errors.offline')} {t('form.draftKept')}
        </Txt>
      )}
      <Button
        kind={online ? 'primary' : 'secondary'}
        label={failure ? t('retry') : label}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
