import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import type { Context } from '../context';
import { Refusal } from '../errors';
import type { Identity } from './identity';
import { installationKey } from './keys';

const LIFE_MS = 30 * 60_000;

/** Someone whom a provider has vouched for. */
export interface Applicant extends Identity {
  appleRefreshToken?: string;
}

/**
 * Carries a first sign-in to the profile form, so that nothing is stored before the age check. It is sealed rather than
 * only signed, because it may hold Apple's refresh token.
 */
export async function sealApplicant({ db, now }: Context, applicant: Applicant): Promise<string> {
  return new EncryptJWT({ applicant })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(now() + LIFE_MS))
    .encrypt(await installationKey(db, 'signUp'));
}

export async function unsealApplicant({ db, now }: Context, token = ''): Promise<Applicant> {
  const key = await installationKey(db, 'signUp');
  try {
    const { payload } = await jwtDecrypt<{ applicant: Applicant }>(token, key, {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
      currentDate: new Date(now()),
    });
    return payload.applicant;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new Refusal(401, 'sign_up_expired', 'Send the token from a sign-in of the last 30 minutes', {
      'www-authenticate': 'Bearer',
    });
  }
}
