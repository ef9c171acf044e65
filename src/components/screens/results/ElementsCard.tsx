import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobElement } from '../../../utils/api/generated/types.gen';
import type { Order } from '../../../utils/takeoff/takeoff';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { ROW_THUMBNAIL_SIZE, TakeoffRow } from '../../shared/TakeoffRow';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { describeElement } from '../../shared/describeElement';
import { QuantityRow } from './QuantityRow';

interface ElementsCardProps {
  /** In the same order as `order.elements`. */
  elements: readonly JobElement[];
  order: Order;
  onElementPress: (elementId: string) => void;
}

export function ElementsCard({ elements, order, onElementPress }: ElementsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const total = formatter.formatOrderedVolume(order.orderedYd);

  function formatExact(exactYd: number): string {
    return t('results.elements.exact', { volume: formatter.formatVolume(exactYd).text });
  }

  return (
    <ListCard>
      {order.elements.map((elementOrder, index) => {
        const element = elements[index];
        if (!element) return null;
        const size = describeElement(element, elementOrder, formatter, t);
        return (
          <TakeoffRow
            key={element.id}
            title={element.name}
            subtitle={[size, formatExact(elementOrder.exactYd)].filter(Boolean).join('\n')}
            thumbnail={<ElementThumbnail element={element} size={ROW_THUMBNAIL_SIZE} />}
            volume={formatter.formatOrderedVolume(elementOrder.orderedYd)}
            onPress={() => onElementPress(element.id)}
          />
        );
      })}
      {elements.length > 1 && (
        <QuantityRow
          label={t('results.elements.total')}
          detail={t('results.elements.totalDetail', { exact: formatExact(order.exactYd) })}
          value={total.value}
          unit={total.unit}
        />
      )}
    </ListCard>
  );
}
