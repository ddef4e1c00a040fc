import { PROVIDERS, type Provider } from '@waterspot/core/accounts/member';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import type { Progress } from '@/hooks/accounts/useSignIn';
import { BrandButton } from './BrandButton';
import { SignInFailure } from './SignInFailure';

interface Props extends Progress {
  onPick: (provider: Provider) => void;
  onLeave: () => void;
}

export function ProviderChoice({ busy, failure, onPick, onLeave }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const [picked, setPicked] = useState<Provider>();
  const pick = (provider: Provider): void => {
    setPicked(provider);
    onPick(provider);
  };
  return (
    <Page>
      <View style={styles.welcome}>
        <Image source={require('@/assets/logo.png')} accessibilityLabel="" style={styles.logo} />
        <Txt variant="display" role="heading" style={styles.centred}>
          {t('common:appName')}
        </Txt>
        <Txt tone="muted" style={styles.centred}>
          {t('welcome')}
        </Txt>
      </View>
      <SignInFailure failure={failure} action={picked && { label: t('common:retry'), onPress: () => onPick(picked) }} />
      <View style={styles.buttons}>
        {PROVIDERS.map((provider) => (
          <BrandButton
            key={provider}
            provider={provider}
            busy={busy && picked === provider}
            disabled={busy}
            onPress={() => pick(provider)}
          />
        ))}
        <Button kind="plain" label={t('asGuest')} onPress={onLeave} />
        <Txt variant="caption" tone="muted" style={styles.centred}>
          {t('ageLimit')}
        </Txt>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  logo: { width: SIZE.picture, height: SIZE.picture, borderRadius: CORNER.sheet, marginBottom: SPACE.sm },
  centred: { textAlign: 'center' },
  buttons: { gap: SPACE.md, paddingBottom: SPACE.lg },
});
