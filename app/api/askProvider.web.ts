import type { Provider } from '@waterspot/core/accounts/member';
import type { Login } from '@waterspot/core/accounts/signIn';
import { ApiFailure } from '@/api/http';

/** The three sign-in libraries are native. A browser has only the trial sign-in. */
export function askProvider(_provider: Provider): Promise<Login | null> {
  return Promise.reject(new ApiFailure('provider_needs_phone'));
}
