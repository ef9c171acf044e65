import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectShortLoadYd } from '../../../state/settings/settingsSlice';
import type { PriceUnit } from '../../../utils/budget/priceUnits';
import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import { useFormatter } from '../../ui/FormatterContext';
import { Text } from '../../ui/Text';

/** Explains a `unit` whose name alone does not say what is charged. */
export function PriceHint({ unit }: { unit: PriceUnit }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTruckCapacity, formatCompactLength } = useFormatter();
  const shortLoadYd = useAppSelector(selectShortLoadYd);

  function getHint(): string | null {
    switch (unit) {
      case 'shortLoad':
        return t('priceBook.editor.shortLoadHint', {
          limit: formatTruckCapacity(shortLoadYd).text,
        });
      case 'stick':
        return t('priceBook.editor.stickHint', { length: formatCompactLength(STICK_LENGTH_FT) });
      case 'ft':
      case 'm':
        return t('priceBook.editor.formBoardHint');
      default:
        return null;
    }
  }

  const hint = getHint();
  if (hint === null) return null;
  return (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  );
}
