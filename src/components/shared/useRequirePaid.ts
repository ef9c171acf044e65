import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppStore } from '../../state/hooks';
import { updateClock } from '../../state/session/callApi';
import { selectIsPaid } from '../../state/session/sessionSelectors';
import type { PaidFeature, RootNavigation } from '../navigation/routes';

type RequirePaid = (feature: PaidFeature, action: () => void) => void;

/** Runs `action` now if the user is paid, or on return from the paywall if the user is paid then. */
export function useRequirePaid(): RequirePaid {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (action && selectIsPaid(store.getState())) action();
    }, [store]),
  );

  return useCallback(
    (feature, action) => {
      store.dispatch(updateClock());
      if (selectIsPaid(store.getState())) {
        action();
        return;
      }
      pendingActionRef.current = action;
      navigation.navigate('Paywall', { feature });
    },
    [navigation, store],
  );
}
