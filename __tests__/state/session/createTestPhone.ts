import { createGoogleSignInFake } from '../../../dev/fakes/createGoogleSignInFake';
import { createMemoryTokenStore } from '../../../dev/fakes/createMemoryTokenStore';
import { createNetworkFake } from '../../../dev/fakes/createNetworkFake';
import { createHttpFake } from '../../../dev/fakes/http/createHttpFake';
import type { AccountState } from '../../../dev/fakes/setAccountState';
import { createStore } from '../../../src/state/createStore';
import { loadStoredSlices } from '../../../src/state/persistence/loadStoredSlices';
import { signIn } from '../../../src/state/session/sessionThunks';
import { createServerBilling } from '../../../src/utils/api/billing';
import { createFakeServices } from '../../support/createFakeServices';
import { waitForWrites } from '../support/stateFixtures';

const DAY_MS = 86_400_000;
export const ANA_EMAIL = 'ana@example.com';
export const BEN_EMAIL = 'ben@example.com';

/** A real store on the HTTP fake. The device clock is the server's plus an adjustable offset. */
export function createTestPhone() {
  let serverTimeMs = Date.UTC(2027, 9, 6, 12);
  let deviceOffsetMs = 0;
  let signInEmail = ANA_EMAIL;
  const server = createHttpFake({ getTimeMs: () => serverTimeMs });
  const network = createNetworkFake();
  const services = createFakeServices({
    http: server.http,
    network,
    clock: { getTimeMs: () => serverTimeMs + deviceOffsetMs },
    tokenStore: createMemoryTokenStore(),
    googleSignIn: createGoogleSignInFake(() => signInEmail),
    createBilling: createServerBilling,
    crashReporter: { reportError: jest.fn() },
  });
  const store = createStore(services, {});

  return {
    server,
    network,
    services,
    store,
    advanceDays(dayCount: number) {
      serverTimeMs += dayCount * DAY_MS;
    },
    setDeviceOffsetDays(dayCount: number) {
      deviceOffsetMs = dayCount * DAY_MS;
    },
    async signInAs(email: string, state?: AccountState) {
      signInEmail = email;
      if (state) server.setAccountState(email, state);
      return store.dispatch(signIn());
    },
    /** Returns the store of the next launch. */
    async restartApp() {
      await waitForWrites();
      const result = await loadStoredSlices(services.storage);
      if (result.status !== 'loaded') throw new Error(`Expected a load, got "${result.status}".`);
      return createStore(services, result.slices);
    },
  };
}

export async function createSignedInPhone(state: AccountState = 'trial') {
  const phone = createTestPhone();
  await phone.signInAs(ANA_EMAIL, state);
  return phone;
}
