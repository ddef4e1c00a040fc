import type { Member, MemberChanges } from '@waterspot/core/accounts/member';
import type { Login, LoginReply, Profile, TrialRequest } from '@waterspot/core/accounts/signIn';
import type { ConfigReply } from '@waterspot/core/config';
import type { AxiosRequestConfig } from 'axios';
import { http } from './http';

/** For a token that is not, or is no longer, the session's. */
const withToken = (token: string): AxiosRequestConfig => ({ headers: { Authorization: `Bearer ${token}` } });

export async function fetchMember(signal?: AbortSignal): Promise<Member> {
  return (await http.get<Member>('/me', { signal })).data;
}

export async function fetchMemberWith(token: string): Promise<Member> {
  return (await http.get<Member>('/me', withToken(token))).data;
}

/** Give the answer to `keepMember`. */
export async function changeMember(changes: MemberChanges): Promise<Member> {
  return (await http.patch<Member>('/me', changes)).data;
}

export async function fetchIsTrial(): Promise<boolean> {
  return (await http.get<ConfigReply>('/config')).data.trial;
}

export async function fetchTrialLogin(request: TrialRequest): Promise<Login> {
  const { data } = await http.post<Pick<Login, 'identityToken'>>('/trial/token', request);
  return { provider: request.provider, identityToken: data.identityToken };
}

export async function sendLogin(login: Login): Promise<LoginReply> {
  return (await http.post<LoginReply>('/auth/login', login)).data;
}

/** Gives the session token. */
export async function sendProfile(signUpToken: string, profile: Profile): Promise<string> {
  return (await http.post<{ token: string }>('/auth/profile', profile, withToken(signUpToken))).data.token;
}

export async function sendSignOut(token: string): Promise<void> {
  await http.post('/auth/logout', {}, withToken(token));
}

export async function sendSignOutEverywhere(token: string): Promise<void> {
  await http.delete('/me/sessions', withToken(token));
}

export async function eraseAccount(token: string): Promise<void> {
  await http.delete('/me', withToken(token));
}
