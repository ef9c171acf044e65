import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../../src/components/shared/ServicesContext';
import { useForecast } from '../../../src/components/shared/useForecast';
import { useSeismicLookup } from '../../../src/components/shared/useSeismicLookup';
import { selectSeismicCategory } from '../../../src/state/forecast/forecastSelectors';
import { fetchForecast } from '../../../src/state/forecast/forecastThunks';
import { networkChanged } from '../../../src/state/session/sessionSlice';
import { BOISE_SITE, getJob, startBoiseJob } from '../../state/forecast/forecastFixtures';
import { ANA_EMAIL, createTestPhone } from '../../state/session/createTestPhone';
import { waitForWrites } from '../../state/support/stateFixtures';

type TestPhone = ReturnType<typeof createTestPhone>;

function renderOnPhone<Result>({ store, services }: TestPhone, useResult: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  return renderHook(useResult, { wrapper }).result;
}

function setOnline({ store, server }: TestPhone, isOnline: boolean) {
  server.setOffline(!isOnline);
  store.dispatch(networkChanged({ isOnline }));
}

describe('useForecast', () => {
  it('fetches all days after the user subscribes', async () => {
    const phone = createTestPhone();
    const result = renderOnPhone(phone, () => useForecast(BOISE_SITE));
    await waitFor(() => expect(result.current).toHaveProperty('days.length', 1));
    await act(() => phone.signInAs(ANA_EMAIL, 'trial'));
    await waitFor(() => expect(result.current).toHaveProperty('days.length', 16));
  });

  it('reports no add-on data for a free reply that outlives an upgrade', async () => {
    const phone = createTestPhone();
    await phone.store.dispatch(fetchForecast(BOISE_SITE));
    await phone.signInAs(ANA_EMAIL, 'trial');
    setOnline(phone, false);
    const result = renderOnPhone(phone, () => useForecast(BOISE_SITE));
    await act(waitForWrites);
    expect(result.current).toHaveProperty('hasAddOns', false);
  });

  it('reports add-on data for a paid reply', async () => {
    const phone = createTestPhone();
    await phone.signInAs(ANA_EMAIL, 'trial');
    const result = renderOnPhone(phone, () => useForecast(BOISE_SITE));
    await waitFor(() => expect(result.current).toHaveProperty('hasAddOns', true));
  });

  it('fetches when the network returns', async () => {
    const phone = createTestPhone();
    setOnline(phone, false);
    const result = renderOnPhone(phone, () => useForecast(BOISE_SITE));
    await waitFor(() => expect(result.current).toHaveProperty('reason', 'offline'));
    act(() => setOnline(phone, true));
    await waitFor(() => expect(result.current.status).toBe('ready'));
  });
});

describe('useSeismicLookup', () => {
  it('retries when the network returns', async () => {
    const phone = createTestPhone();
    const { store } = phone;
    startBoiseJob(store);
    setOnline(phone, false);
    renderOnPhone(phone, () => useSeismicLookup(getJob(store)));
    await act(waitForWrites);
    act(() => setOnline(phone, true));
    await waitFor(() => expect(selectSeismicCategory(store.getState(), getJob(store))).toBe('C'));
  });
});
