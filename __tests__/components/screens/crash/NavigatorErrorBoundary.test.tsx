import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage';
import { App } from '../../../../src/components/App';
import storedStateV1 from '../../../fixtures/storedStateV1.json';
import { createFakeServices } from '../../../support/createFakeServices';

jest.mock('../../../../src/components/screens/results/ResultsScreen', () => ({
  ResultsScreen: () => {
    throw new Error('ResultsScreen failed.');
  },
}));

/** Returns services whose stored stack restores the Results screen, which throws. */
function createServicesWithRestoredResults() {
  const draft = JSON.parse(JSON.parse(storedStateV1['persist:jobs']).draft);
  const routes = JSON.stringify([{ name: 'Results', params: { jobId: draft.id } }]);
  const records = {
    ...storedStateV1,
    'persist:navigation': JSON.stringify({ formatVersion: '1', routes }),
  };
  return createFakeServices({ storage: createMemoryStorage(new Map(Object.entries(records))) });
}

async function launchApp(services = createServicesWithRestoredResults()) {
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => jest.useRealTimers());

describe('a restored route that throws', () => {
  it('is reported once', async () => {
    const { crashReporter } = await launchApp();
    expect(jest.mocked(crashReporter.reportError).mock.calls).toEqual([
      [new Error('ResultsScreen failed.')],
    ]);
  });

  it('is not reopened by Back to Jobs', async () => {
    await launchApp();
    fireEvent.press(screen.getByRole('button', { name: 'Back to Jobs' }));
    expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  });

  it('is not reopened by a restart', async () => {
    const services = await launchApp();
    expect(screen.getByText('That screen stopped working')).toBeOnTheScreen();
    screen.unmount();

    await launchApp(services);

    expect(screen.getByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
  });
});
