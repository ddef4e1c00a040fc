import { zodResolver } from '@hookform/resolvers/zod';
import type { Provider } from '@waterspot/core/accounts/member';
import { TRIAL_OPERATOR, trialRequestSchema, type TrialRequest } from '@waterspot/core/accounts/signIn';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Txt } from '@/components/ui/Txt';
import type { Progress } from '@/hooks/accounts/useSignIn';
import { issueText } from '@/utils/words/issueText';
import { StepFooter } from './StepFooter';

const ROLES = ['member', 'operator'] as const;

interface Props extends Progress {
  provider: Provider;
  onEnter: (request: TrialRequest) => void;
}

/** Stands where the provider's own sign-in would be, on a server that runs `try`. */
export function TrialForm({ provider, onEnter, ...progress }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const [role, setRole] = useState<(typeof ROLES)[number]>('member');
  const { control, handleSubmit } = useForm<TrialRequest>({
    resolver: zodResolver(trialRequestSchema, { error: issueText }),
    defaultValues: { provider, subject: '' },
  });
  const submit = (): void =>
    role === 'operator'
      ? onEnter({ provider, subject: TRIAL_OPERATOR })
      : void handleSubmit((request) => onEnter(request))();

  return (
    <Page footer={<StepFooter label={t('trial.enter')} onPress={submit} {...progress} />}>
      <Notice
        icon="flask-outline"
        tone="accent"
        title={t('trial.title')}
        text={t('trial.text', { provider: t(`provider.${provider}`) })}
      />
      <Segments
        segments={ROLES.map((value) => ({ value, label: t(`trial.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {role === 'member' ? (
        <TextField
          control={control}
          name="subject"
          label={t('trial.name')}
          hint={t('trial.nameHint')}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      ) : (
        <Txt tone="muted">{t('trial.operatorHint')}</Txt>
      )}
    </Page>
  );
}
