import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPriceUnit, OTHER_BASES, type PriceUnit } from '../../../utils/budget/priceUnits';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleChip } from '../../ui/ToggleChip';

interface BasisPickerProps {
  unit: PriceUnit;
  onChange: (unit: PriceUnit) => void;
}

/** Selects whether, and per what, budgets count an `other` item. */
export function BasisPicker({ unit, onChange }: BasisPickerProps): ReactElement {
  const { t } = useTranslation();
  const { unitSystem, formatVolume, formatArea } = useFormatter();
  const unitLabels = { volumeUnit: formatVolume(1).unit, areaUnit: formatArea(1).unit };
  const selectedBasis =
    OTHER_BASES.find((basis) => getPriceUnit(basis, unitSystem) === unit) ?? 'reference';

  return (
    <>
      <SectionTitle>{t('priceBook.editor.basis')}</SectionTitle>
      <Row role="group" aria-label={t('priceBook.editor.basis')} isWrapping gap={8}>
        {OTHER_BASES.map((basis) => (
          <ToggleChip
            key={basis}
            label={t(`priceBook.editor.bases.${basis}`, unitLabels)}
            isChecked={basis === selectedBasis}
            onPress={() => onChange(getPriceUnit(basis, unitSystem))}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {t(`priceBook.editor.basisHints.${selectedBasis}`)}
      </Text>
    </>
  );
}
