import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '@/components/accounts/ProfileForm';
import { ProviderChoice } from '@/components/accounts/ProviderChoice';
import { TrialForm } from '@/components/accounts/TrialForm';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { useWaitingAction } from '@/hooks/accounts/useAsMember';
import { useSignIn } from '@/hooks/accounts/useSignIn';
import type { ScreenProps } from '@/constants/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('accounts');
  const close = (): void => navigation.goBack();
  const { step, pickProvider, enterTrial, register, startOver, ...progress } = useSignIn(close);
  useWaitingAction();

  switch (step.name) {
    case 'providers':
      return <ProviderChoice {...progress} onPick={pickProvider} onLeave={close} />;
    case 'trial':
      return <TrialForm {...progress} provider={step.provider} onEnter={enterTrial} />;
    case 'profile':
      return (
        <ProfileForm {...progress} onSend={(profile) => register(step.signUpToken, profile)} onStartOver={startOver} />
      );
    case 'tooYoung':
      return (
        <Page>
          <Blank
            icon="hand-left-outline"
            title={t('ageLimit')}
            hint={t('tooYoung')}
            action={{ label: t('asGuest'), onPress: close }}
          />
        </Page>
      );
  }
}
