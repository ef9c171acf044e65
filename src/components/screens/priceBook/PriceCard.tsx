import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPriceTitle } from '../../../utils/budget/describeBudget';
import { formatPrice } from '../../../utils/budget/money';
import {
  createPriceForm,
  getDisplayPrice,
  type PriceTarget,
} from '../../../utils/budget/priceForm';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { AmountRow } from './AmountRow';
import type { PriceEntry } from './priceSections';

interface PriceCardProps {
  entries: readonly PriceEntry[];
  onSelect: (target: PriceTarget) => void;
}

export function PriceCard({ entries, onSelect }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = useFormatter();
  return (
    <ListCard>
      {entries.map((entry) => {
        const { material, item, isDuplicate } = entry;
        const { unit } = createPriceForm(entry, unitSystem);
        return (
          <AmountRow
            key={item?.id ?? material}
            title={getPriceTitle(material, item, t)}
            detail={t(`priceBook.per.${unit}`)}
            amount={item && formatPrice(getDisplayPrice(item, unitSystem).price)}
            onPress={() => onSelect(entry)}
            warning={isDuplicate ? t('priceBook.duplicate') : undefined}
          />
        );
      })}
    </ListCard>
  );
}
