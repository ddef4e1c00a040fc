import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { askProvider } from '@/api/askProvider';

const call = () => jest.fn<(...args: unknown[]) => Promise<unknown>>(async () => true);
const mockApple = { isAvailableAsync: call(), signInAsync: call() };
const mockGoogle = { configure: call(), hasPlayServices: call(), signIn: call(), signOut: call() };
const mockKakao = { login: call(), logout: call() };
const mockLoaded = jest.fn();

jest.mock('expo-apple-authentication', () => ({
  isAvailableAsync: () => mockApple.isAvailableAsync(),
  signInAsync: () => mockApple.signInAsync(),
}));
jest.mock('@react-native-google-signin/google-signin', () => (mockLoaded(), { GoogleSignin: mockGoogle }));
jest.mock('@react-native-seoul/kakao-login', () => (mockLoaded(), mockKakao));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

const KEYS = {
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
  EXPO_PUBLIC_KAKAO_APP_KEY: 'kakao',
};
const failure = (message: string, code: string) => Object.assign(new Error(message), { code });

it.each(['google', 'kakao'] as const)('says that %s is not set up without loading its module', async (provider) => {
  await expect(askProvider(provider)).rejects.toMatchObject({ code: 'provider_not_set_up' });
  expect(mockLoaded).not.toHaveBeenCalled();
});

describe('with keys', () => {
  beforeEach(() => {
    Object.assign(process.env, KEYS);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => Object.keys(KEYS).forEach((name) => delete process.env[name]));

  it("takes Apple's token and code, and nothing else", async () => {
    mockApple.signInAsync.mockResolvedValueOnce({
      user: 'u',
      identityToken: 'jwt',
      authorizationCode: 'code',
      email: 'a@b.example',
    });
    expect(await askProvider('apple')).toEqual({ provider: 'apple', identityToken: 'jwt', authorizationCode: 'code' });
    mockApple.signInAsync.mockRejectedValueOnce(failure('The user canceled', 'ERR_REQUEST_CANCELED'));
    expect(await askProvider('apple')).toBeNull();
    mockApple.signInAsync.mockRejectedValueOnce(failure('Unknown', 'ERR_REQUEST_UNKNOWN'));
    await expect(askProvider('apple')).rejects.toMatchObject({ code: 'provider_failed' });
    mockApple.isAvailableAsync.mockResolvedValueOnce(false);
    await expect(askProvider('apple')).rejects.toMatchObject({ code: 'apple_needs_iphone' });
  });

  it("reads Google's success, cancellation and missing token", async () => {
    mockGoogle.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'jwt', serverAuthCode: null } });
    expect(await askProvider('google')).toEqual({ provider: 'google', identityToken: 'jwt' });
    expect(mockGoogle.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios' });
    expect(mockGoogle.signOut).toHaveBeenCalled();
    mockGoogle.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
    expect(await askProvider('google')).toBeNull();
    mockGoogle.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });
    await expect(askProvider('google')).rejects.toMatchObject({ code: 'provider_not_set_up' });
  });

  it("takes Kakao's id token, which is missing without OpenID Connect", async () => {
    mockKakao.login.mockResolvedValueOnce({ idToken: 'jwt', accessToken: 'access', refreshToken: 'refresh' });
    expect(await askProvider('kakao')).toEqual({ provider: 'kakao', identityToken: 'jwt' });
    for (const idToken of ['', null]) {
      mockKakao.login.mockResolvedValueOnce({ idToken, accessToken: 'access' });
      await expect(askProvider('kakao')).rejects.toMatchObject({ code: 'provider_not_set_up' });
    }
  });

  it("tells Kakao's cancellation from its failures", async () => {
    for (const message of [
      'user cancelled.',
      'The operation couldn’t be completed. (KakaoSDKCommon.SdkError error 0.)',
    ]) {
      mockKakao.login.mockRejectedValueOnce(failure(message, 'RNKakaoLogins'));
      expect(await askProvider('kakao')).toBeNull();
    }
    mockKakao.login.mockRejectedValueOnce(failure('Token is null', 'RNKakaoLogins'));
    await expect(askProvider('kakao')).rejects.toMatchObject({ code: 'provider_failed' });
  });
});
