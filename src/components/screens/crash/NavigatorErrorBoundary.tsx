import type { ReactElement, ReactNode } from 'react';
import { useAppStore } from '../../../state/hooks';
import { stackChanged } from '../../../state/navigation/navigationSlice';
import { useServices } from '../../shared/ServicesContext';
import { ErrorBoundary } from './ErrorBoundary';

/** Sits inside the store's provider, so pending writes continue after a screen throws. */
export function NavigatorErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const { crashReporter } = useServices();

  function handleError(error: unknown): void {
    // Otherwise both a remount and a restart would restore the route that threw.
    store.dispatch(stackChanged([]));
    crashReporter.reportError(error);
  }

  return <ErrorBoundary onError={handleError}>{children}</ErrorBoundary>;
}
