import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { App } from '../../src/components/App';
import { LOAD_TIMEOUT_MS } from '../../src/state/persistence/loadStoredSlices';
import type { KeyValueStorage } from '../../src/utils/platform/services';
import storedStateV1 from '../fixtures/storedStateV1.json';
import { createFakeServices } from '../support/createFakeServices';

const TRUNCATED_RECORD = '{"formatVersion":"1","dra';

function renderApp(records: Record<string, string>, overrides: Partial<KeyValueStorage> = {}) {
  const storage = { ...createMemoryStorage(new Map(Object.entries(records))), ...overrides };
  const setItem = jest.spyOn(storage, 'setItem');
  render(<App services={createFakeServices({ storage })} />);
  return { setItem };
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('App at launch', () => {
  it.each([
    ['a truncated record', TRUNCATED_RECORD, 'Some saved work is damaged'],
    ['a newer format version', '{"formatVersion":"2"}', 'Update the app'],
  ])('writes nothing after %s', async (_title, record, expectedHeading) => {
    const { setItem } = renderApp({ ...storedStateV1, 'persist:jobs': record });
    await advanceTime(2 * LOAD_TIMEOUT_MS);
    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('writes nothing after a read that exceeds the timeout', async () => {
    const { setItem } = renderApp(storedStateV1, { getItem: () => new Promise(() => {}) });
    await advanceTime(2 * LOAD_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('opens without a corrupt slice after confirmation', async () => {
    renderApp({ ...storedStateV1, 'persist:jobs': TRUNCATED_RECORD });
    await advanceTime(0);
    fireEvent.press(screen.getByRole('button', { name: 'Open without it' }));
    fireEvent.press(screen.getByRole('button', { name: 'Open anyway' }));
    expect(await screen.findByText('No jobs yet – start a takeoff')).toBeOnTheScreen();
  });
});
