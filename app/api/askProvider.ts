/* eslint-disable @typescript-eslint/no-require-imports -- Google's and Kakao's native code is left out of a build without their keys, so they load only when used. */
import type { Provider } from '@waterspot/core/accounts/member';
import type { Login } from '@waterspot/core/accounts/signIn';
import { isRunningInExpoGo } from 'expo';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { ApiFailure } from '@/api/http';

/** Null when the user backed out. */
type Answer = { identityToken: string | null; authorizationCode?: string | null } | null;

// Kakao's module gives every failure one code. Android's text names the reason, and iOS's only the client-side case, 0.
const KAKAO_BACKED_OUT = /cancel|denied access|SdkError \D*0\b/i;

/** The server keeps the session. A provider's own would stay on the phone, and pick the same account next time. */
function dropProviderSession(signingOut: Promise<unknown>): void {
  signingOut.catch((error: unknown) => console.warn("The provider's session could not be ended", error));
}

async function askApple(): Promise<Answer> {
  if (!(await isAvailableAsync())) throw new ApiFailure('apple_needs_iphone');
  try {
    const { identityToken, authorizationCode } = await signInAsync({ requestedScopes: [] });
    return { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function askGoogle(): Promise<Answer> {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId) || isRunningInExpoGo()) {
    throw new ApiFailure('provider_not_set_up');
  }
  const { GoogleSignin } =
    require('@react-native-google-signin/google-signin') as typeof import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  dropProviderSession(GoogleSignin.signOut());
  return { identityToken: response.data.idToken };
}

async function askKakao(): Promise<Answer> {
  if (!process.env.EXPO_PUBLIC_KAKAO_APP_KEY || isRunningInExpoGo()) throw new ApiFailure('provider_not_set_up');
  const kakao = require('@react-native-seoul/kakao-login') as typeof import('@react-native-seoul/kakao-login');
  try {
    const { idToken } = await kakao.login();
    dropProviderSession(kakao.logout());
    return { identityToken: idToken };
  } catch (error) {
    if (KAKAO_BACKED_OUT.test(String((error as Error).message))) return null;
    throw error;
  }
}

const ASK: Record<Provider, () => Promise<Answer>> = { apple: askApple, google: askGoogle, kakao: askKakao };

/** Opens the provider's own sign-in. Null when the user backs out. */
export async function askProvider(provider: Provider): Promise<Login | null> {
  const answer = await ASK[provider]().catch((error: unknown) => {
    if (error instanceof ApiFailure) throw error;
    console.warn(`Sign-in with ${provider} failed`, error);
    throw new ApiFailure('provider_failed');
  });
  if (answer === null) return null;
  // Google gives none without a web client id, and Kakao none without OpenID Connect.
  if (!answer.identityToken) throw new ApiFailure('provider_not_set_up');
  return { ...answer, provider, identityToken: answer.identityToken };
}
