import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceItem } from '../../../utils/api/generated/types.gen';
import { listOtherItems } from '../../../utils/budget/listMaterialItems';
import type { PriceTarget } from '../../../utils/budget/priceForm';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { PriceCard } from './PriceCard';
import { listPriceEntries, PRICE_SECTIONS } from './priceSections';

interface PriceListProps {
  items: readonly PriceItem[];
  /** A read-only list has only the priced rows. */
  isEditable: boolean;
  onSelect: (target: PriceTarget) => void;
}

export function PriceList({ items, isEditable, onSelect }: PriceListProps): ReactElement {
  const { t } = useTranslation();
  const sections = PRICE_SECTIONS.map(({ name, materials }) => ({
    name,
    entries: listPriceEntries(items, materials).filter(({ item }) => isEditable || item !== null),
  })).filter(({ entries }) => entries.length > 0);
  const otherEntries = listOtherItems(items).map((item) => ({
    material: item.material,
    item,
    isDuplicate: false,
  }));
  const hasOtherItems = otherEntries.length > 0;

  return (
    <>
      {sections.map(({ name, entries }) => (
        <Fragment key={name}>
          <SectionTitle>{t(`priceBook.sections.${name}`)}</SectionTitle>
          <PriceCard entries={entries} onSelect={onSelect} />
        </Fragment>
      ))}
      {(isEditable || hasOtherItems) && (
        <SectionTitle>{t('priceBook.sections.other')}</SectionTitle>
      )}
      {hasOtherItems && <PriceCard entries={otherEntries} onSelect={onSelect} />}
      {isEditable && !hasOtherItems && (
        <Text variant="caption" color="textMuted">
          {t('priceBook.otherHint')}
        </Text>
      )}
      {isEditable && (
        <Button
          icon={Plus}
          label={t('priceBook.addItem')}
          onPress={() => onSelect({ material: 'other', item: null })}
        />
      )}
    </>
  );
}
