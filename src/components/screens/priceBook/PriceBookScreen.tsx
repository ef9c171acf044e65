import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectPriceItems } from '../../../state/priceBook/priceBookSelectors';
import { deletePriceItem } from '../../../state/priceBook/priceBookThunks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { PriceTarget } from '../../../utils/budget/priceForm';
import type { RootNavigation } from '../../navigation/routes';
import { UndoSnackbar } from '../../shared/UndoSnackbar';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Screen, ScreenContent } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { LockedPriceBook } from './LockedPriceBook';
import { PriceBookNotice } from './PriceBookNotice';
import { PricedCountPanel } from './PricedCountPanel';
import { PriceList } from './PriceList';
import { PriceListSkeleton } from './PriceListSkeleton';
import { PriceSheet } from './PriceSheet';
import { useIsPriceBookLoading } from './useIsPriceBookLoading';

export function PriceBookScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const requirePaid = useRequirePaid();
  const isPaid = useAppSelector(selectIsPaid);
  const items = useAppSelector(selectPriceItems);
  const isLoading = useIsPriceBookLoading();
  const [target, setTarget] = useState<PriceTarget | null>(null);

  function openPaywall(): void {
    navigation.navigate('Paywall', { feature: 'budget' });
  }

  function deleteItem(itemId: string): void {
    setTarget(null);
    dispatch(deletePriceItem(itemId));
  }

  return (
    <Screen>
      <TabHeader title={t('priceBook.title')} />
      {isPaid || items.length > 0 ? (
        <ScreenContent>
          <PriceBookNotice onSubscribe={openPaywall} />
          {isLoading ? (
            <PriceListSkeleton />
          ) : (
            <>
              {isPaid && <PricedCountPanel items={items} />}
              <PriceList
                items={items}
                isEditable={isPaid}
                onSelect={(selected) => requirePaid('budget', () => setTarget(selected))}
              />
            </>
          )}
        </ScreenContent>
      ) : (
        <LockedPriceBook onUnlock={openPaywall} />
      )}
      <UndoSnackbar />
      {target && (
        <PriceSheet target={target} onDelete={deleteItem} onClose={() => setTarget(null)} />
      )}
    </Screen>
  );
}
