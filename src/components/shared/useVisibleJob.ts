import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../../state/hooks';
import { selectJob } from '../../state/jobs/jobSelectors';
import type { Job } from '../../utils/api/generated/types.gen';
import type { RootNavigation } from '../navigation/routes';

/**
 * Returns the current job. A change renders the caller only while its screen has focus or when
 * the screen reappears, so a key on a screen above does not render every element of the job.
 */
export function useVisibleJob(jobId: string): Job | undefined {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        store.subscribe(() => {
          if (navigation.isFocused()) onChange();
        }),
        navigation.addListener('focus', onChange),
        // A back swipe reveals the screen before it gets focus.
        navigation.addListener('transitionStart', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selectJob(store.getState(), jobId));
}
