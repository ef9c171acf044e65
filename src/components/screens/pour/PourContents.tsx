import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../utils/takeoff/arithmetic';
import type { ElementOrder } from '../../../utils/takeoff/order/order';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { ListRow } from '../../ui/ListRow';
import { QuantityText } from '../../ui/QuantityText';
import { SectionTitle } from '../../ui/SectionTitle';

interface PourContentsProps {
  elements: readonly ElementOrder[];
  pourNumber: number;
}

/** The exact volume that each element adds to pour `pourNumber`. */
export function PourContents({ elements, pourNumber }: PourContentsProps): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();

  function renderRow({ elementId, name, pourNumbers, volumeParts }: ElementOrder): ReactElement {
    const parts = volumeParts.filter((part) => part.pourNumber === pourNumber);
    const partName = t(parts[0]?.kind === 'wall' ? 'pours.wallOnly' : 'pours.footingOnly');
    return (
      <ListRow
        key={elementId}
        title={name}
        subtitle={pourNumbers.length > 1 ? partName : undefined}
        trailing={<QuantityText quantity={formatVolume(sumBy(parts, (part) => part.exactYd))} />}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('pours.contents')}</SectionTitle>
      <ListCard>
        {elements.filter(({ pourNumbers }) => pourNumbers.includes(pourNumber)).map(renderRow)}
      </ListCard>
    </>
  );
}
