import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type AppStore, createStore } from '../../../state/createStore';
import { type LoadFailure, loadStoredSlices } from '../../../state/persistence/loadStoredSlices';
import { quarantineRecords } from '../../../state/persistence/quarantineRecords';
import { useServices } from '../../shared/ServicesContext';
import { LoadFailureScreen } from './LoadFailureScreen';
import { LoadingScreen } from './LoadingScreen';

type Startup = { status: 'loading' } | { status: 'ready'; store: AppStore } | LoadFailure;

/** Renders `children` with a store once the stored state has loaded. Until then no store exists. */
export function StoreGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { storage, generateId } = services;
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    let isCurrent = true;
    void loadStoredSlices(storage).then((result) => {
      if (!isCurrent) return;
      setStartup(
        result.status === 'loaded'
          ? { status: 'ready', store: createStore(services, result.slices) }
          : result,
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [startup.status, services, storage]);

  function retryLoad(): void {
    setStartup({ status: 'loading' });
  }

  function skipCorruptRecords(): void {
    if (startup.status !== 'corrupt') return;
    quarantineRecords(storage, startup.keys, generateId()).then(retryLoad, () =>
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
        <LoadFailureScreen
          status={startup.status}
          onRetry={retryLoad}
          onSkip={skipCorruptRecords}
        />
      );
  }
}
