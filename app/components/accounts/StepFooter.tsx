import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Progress } from '@/hooks/accounts/useSignIn';
import { SignInFailure } from './SignInFailure';

interface Props extends Progress {
  label: string;
  onPress: () => void;
}

/** The main action of a sign-in form. After a failure it says why, and becomes the retry. */
export function StepFooter({ label, onPress, busy, failure }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SignInFailure failure={failure} />
      <Button label={failure ? t('retry') : label} busy={busy} onPress={onPress} />
    </>
  );
}
