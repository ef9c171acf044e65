import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '../../../src/components/shared/ServicesContext';
import { useShareTask } from '../../../src/components/shared/useShareTask';
import type { ShareResult } from '../../../src/utils/platform/services';
import { createFakeServices } from '../../support/createFakeServices';

function startTask(task: () => Promise<ShareResult>) {
  const services = createFakeServices();
  const { result } = renderHook(() => useShareTask<string>(), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  act(() => result.current.startTask('pdf', task));
  return { result, waitForEnd: () => waitFor(() => expect(result.current.activeKey).toBeNull()) };
}

test('renders the progress before the task starts', async () => {
  const task = jest.fn().mockResolvedValue({ status: 'shared' });
  const { result, waitForEnd } = startTask(task);
  expect(result.current.activeKey).toBe('pdf');
  expect(task).not.toHaveBeenCalled();
  await waitForEnd();
});

test('ignores a second start while a task is in progress', async () => {
  const task = jest.fn().mockResolvedValue({ status: 'shared' });
  const { result, waitForEnd } = startTask(task);
  act(() => result.current.startTask('dxf', task));
  await waitForEnd();
  expect(task).toHaveBeenCalledTimes(1);
});

test('reports no failure for a cancelled share', async () => {
  const { result, waitForEnd } = startTask(async () => ({ status: 'cancelled' }));
  await waitForEnd();
  expect(result.current.failure).toBeNull();
});

test('reports a failure when the task rejects', async () => {
  const { result, waitForEnd } = startTask(() => Promise.reject(new Error('Capture failed.')));
  await waitForEnd();
  expect(result.current.failure?.reason).toBe('failed');
});
