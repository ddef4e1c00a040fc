import type { Provider } from '@waterspot/core/accounts/member';

/** Who a provider says that someone is. */
export interface Identity {
  provider: Provider;
  subject: string;
}
