import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

// Whoever answers at these addresses decides who is signed in, so plain HTTP may not leave the machine.
const trustedUrl = z
  .url('must be an address')
  .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1(:\d+)?(\/|$))/, 'must start with https://');

const idList = z
  .string()
  .regex(/^[\w.-]+(\s*,\s*[\w.-]+)*$/, 'must be one id, or several with commas between them')
  .transform((list) => list.split(/\s*,\s*/));

function isAppleKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** Settings for the sign-in providers. */
export const ACCOUNT_SETTINGS = {
  APPLE_BUNDLE_ID: z.string().default('app.waterspot.map'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isAppleKey, 'must hold the text of the .p8 file from Apple')
    .optional(),
  GOOGLE_CLIENT_IDS: idList.optional(),
  KAKAO_APP_KEY: idList.optional(),
  APPLE_AUTH_URL: trustedUrl.transform((url) => url.replace(/\/+$/, '')).default('https://appleid.apple.com/auth'),
  GOOGLE_KEYS_URL: trustedUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
  KAKAO_KEYS_URL: trustedUrl.default('https://kauth.kakao.com/.well-known/jwks.json'),
};
