import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type AppStore, createStore } from '../../../state/createStore';
import { type LoadFailure, loadStoredSlices } from '../../../state/persistence/loadStoredSlices';
import { quarantineSlices } from '../../../state/persistence/quarantineSlices';
import { useServices } from '../../shared/ServicesContext';
import { LoadFailureScreen } from './LoadFailureScreen';
import { LoadingScreen } from './LoadingScreen';

type Startup = { status: 'loading' } | { status: 'ready'; store: AppStore } | LoadFailure;

/** Renders `children` with a store once the stored state has loaded. Until then no store exists. */
export function StoreGate({ children }: { children: ReactNode }): ReactElement {
  const { storage, generateId } = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    let isCurrent = true;
    void loadStoredSlices(storage).then((result) => {
      if (!isCurrent) return;
      setStartup(
        result.status === 'loaded'
          ? { status: 'ready', store: createStore(storage, result.slices) }
          : result,
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [startup.status, storage]);

  function retryLoad(): void {
    setStartup({ status: 'loading' });
  }

  function skipCorruptSlices(): void {
    if (startup.status !== 'corrupt') return;
    quarantineSlices(storage, startup.sliceNames, generateId()).then(retryLoad, () =>
      setStartup({ status: 'readFailed' }),
    );
  }

  switch (startup.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'ready':
      return <Provider store={startup.store}>{children}</Provider>;
    default:
      return (
        <LoadFailureScreen status={startup.status} onRetry={retryLoad} onSkip={skipCorruptSlices} />
      );
  }
}
