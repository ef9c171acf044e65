import type { ReactElement } from 'react';
import type { Job } from '../../../../utils/api/generated/types.gen';
import type { Order, PourOrder } from '../../../../utils/takeoff/order/order';
import { explainPour } from '../../../../utils/takeoff/working/explainConcrete';
import { useWorkingContext } from './useWorkingContext';
import { WorkingSheet } from './WorkingSheet';

interface PourWorkingSheetProps {
  job: Job;
  takeoff: Order;
  pour: PourOrder;
  onClose: () => void;
}

/** The working of a pour's yards, trucks and bags. */
export function PourWorkingSheet({
  job,
  takeoff,
  pour,
  onClose,
}: PourWorkingSheetProps): ReactElement {
  const context = useWorkingContext();
  return <WorkingSheet working={explainPour(job, takeoff, pour, context)} onClose={onClose} />;
}
