import { zodResolver } from '@hookform/resolvers/zod';
import { birthdayDecides } from '@waterspot/core/accounts/age';
import { NICKNAME_LENGTH } from '@waterspot/core/accounts/nickname';
import { profileSchema, type Profile } from '@waterspot/core/accounts/signIn';
import { seoulClock } from '@waterspot/core/seoulTime';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiFailure } from '@/api/http';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import type { Progress } from '@/hooks/accounts/useSignIn';
import { failureText } from '@/utils/words/failureText';
import { issueText } from '@/utils/words/issueText';
import { StepFooter } from './StepFooter';

interface Props extends Progress {
  onSend: (profile: Profile) => void;
  onStartOver: () => void;
}

/** Unlike the other forms it keeps no draft: nothing of someone who may be too young is stored. */
export function ProfileForm({ busy, failure, onSend, onStartOver }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const [openedAt] = useState(Date.now);
  const schema = profileSchema
    .extend({ birthYear: profileSchema.shape.birthYear.max(seoulClock(openedAt).year) })
    .refine(({ birthYear, birthdayPassed }) => birthdayPassed !== undefined || !birthdayDecides(birthYear, openedAt), {
      path: ['birthdayPassed'],
      message: t('profile.answer'),
    });
  const { control, handleSubmit, setError } = useForm<Profile>({
    resolver: zodResolver(schema, { error: issueText }),
    defaultValues: { nickname: '' },
  });
  const birthYear = useWatch({ control, name: 'birthYear' });

  const code = failure instanceof ApiFailure ? failure.code : null;
  useEffect(() => {
    if (code === 'nickname_taken') setError('nickname', { message: failureText(failure) });
  }, [code, failure, setError]);
  const submit = (): void =>
    code === 'sign_up_expired' ? onStartOver() : void handleSubmit((profile) => onSend(profile))();

  return (
    <Page
      footer={
        <StepFooter
          label={t('profile.send')}
          busy={busy}
          failure={code === 'nickname_taken' ? null : failure}
          onPress={submit}
        />
      }
    >
      <Txt variant="title" role="heading">
        {t('profile.title')}
      </Txt>
      <NumberField
        control={control}
        name="birthYear"
        label={t('profile.birthYear')}
        hint={t('profile.birthYearHint')}
        inputMode="numeric"
        maxLength={4}
      />
      {birthdayDecides(birthYear, openedAt) && (
        <ChoiceField
          control={control}
          name="birthdayPassed"
          label={t('profile.birthday')}
          options={[
            { value: true, text: t('profile.passed') },
            { value: false, text: t('profile.notYet') },
          ]}
        />
      )}
      <TextField
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nicknameHint', NICKNAME_LENGTH)}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </Page>
  );
}
