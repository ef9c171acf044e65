import type { ReactElement } from 'react';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { Order } from '../../../utils/takeoff/order/order';
import {
  explainElementConcrete,
  explainJobConcrete,
} from '../../../utils/takeoff/working/explainConcrete';
import { ListCard } from '../../ui/Card';
import { describeElement } from '../../../utils/takeoff/describeElement';
import { ElementRow } from './ElementRow';
import { QuantityRow } from './QuantityRow';
import { useWorkingContext } from './working/useWorkingContext';

interface ElementsCardProps {
  job: Job;
  order: Order;
  onElementPress: (elementId: string) => void;
}

export function ElementsCard({ job, order, onElementPress }: ElementsCardProps): ReactElement {
  const context = useWorkingContext();
  const { t, formatter } = context;

  function formatExact(exactYd: number): string {
    return t('results.elements.exact', { volume: formatter.formatVolume(exactYd).text });
  }

  return (
    <ListCard>
      {order.elements.map((elementOrder, index) => {
        const element = job.elements[index];
        if (!element) return null;
        const size = describeElement(element, elementOrder, formatter, t);
        return (
          <ElementRow
            key={element.id}
            element={element}
            subtitle={[size, formatExact(elementOrder.exactYd)].filter(Boolean).join('\n')}
            working={explainElementConcrete(order, elementOrder, context)}
            onPress={() => onElementPress(element.id)}
          />
        );
      })}
      {job.elements.length > 1 && (
        <QuantityRow
          working={explainJobConcrete(job, order, context)}
          detail={t('results.elements.totalDetail', { exact: formatExact(order.exactYd) })}
        />
      )}
    </ListCard>
  );
}
