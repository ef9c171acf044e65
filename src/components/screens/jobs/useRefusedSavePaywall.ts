import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsPaywallRequested } from '../../../state/sync/syncSelectors';
import { paywallOpened } from '../../../state/sync/syncStatusSlice';
import type { RootNavigation } from '../../navigation/routes';

/** Opens the paywall, over any screen, when the server answers 403 to a save the user just made. */
export function useRefusedSavePaywall(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const isPaywallRequested = useAppSelector(selectIsPaywallRequested);

  useEffect(() => {
    if (!isPaywallRequested) return;
    dispatch(paywallOpened());
    navigation.navigate('Paywall', { feature: 'savedJobs' });
  }, [dispatch, isPaywallRequested, navigation]);
}
