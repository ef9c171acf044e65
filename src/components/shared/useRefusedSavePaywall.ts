import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsPaywallRequested } from '../../state/sync/syncSelectors';
import { paywallOpened } from '../../state/sync/syncStatusSlice';
import type { RootNavigation } from '../navigation/routes';

/** Opens the Paywall when the server answers 403 to a save that the user just made. Call it once. */
export function useRefusedSavePaywall(): void {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isRequested = useAppSelector(selectIsPaywallRequested);

  useEffect(() => {
    if (!isRequested) return;
    dispatch(paywallOpened());
    navigation.navigate('Paywall', { feature: 'savedJobs' });
  }, [dispatch, isRequested, navigation]);
}
