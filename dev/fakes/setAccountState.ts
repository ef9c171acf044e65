import type { AxiosInstance } from 'axios';
import type { Services } from '../../src/utils/platform/services';

export const ACCOUNT_STATES = ['free', 'trial', 'trialEnding', 'pro', 'expired'] as const;
export type AccountState = (typeof ACCOUNT_STATES)[number];

/** Sets the subscription of the account of `token`, through a route of the dev server only. */
export async function setAccountState(
  http: AxiosInstance,
  token: string,
  state: AccountState,
): Promise<void> {
  await http.post('/dev/account', { state }, { headers: { Authorization: `Bearer ${token}` } });
}

export async function requireToken({ tokenStore }: Services): Promise<string> {
  const token = await tokenStore.getToken();
  if (token === null) throw new Error('No session token is stored. Sign in first.');
  return token;
}

export async function setSignedInAccountState(
  services: Services,
  state: AccountState,
): Promise<void> {
  await setAccountState(services.http, await requireToken(services), state);
}
