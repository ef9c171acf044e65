import type { Job, JobElement } from '../api/generated/types.gen';
import { calculateOrder } from './calculateOrder';
import { calculateFoundationMaterials } from './foundation/foundationMaterials';
import { listBarSets } from './listBarSets';
import { NO_MATERIALS, sumMaterials } from './materials';
import { countBars, MAX_BAR_COUNT, type BarSet } from './rebar/barSet';
import { calculateRebar, groupBarsByRole } from './rebar/rebarTakeoff';
import { calculateSlabMaterials } from './slab/slabMaterials';
import type { ElementMaterials, Takeoff } from './takeoff';

function calculateElementMaterials({ type, params }: JobElement): ElementMaterials {
  switch (type) {
    case 'slab':
      return calculateSlabMaterials(params);
    case 'foundation':
      return calculateFoundationMaterials(params);
    case 'steps':
    case 'pier':
      return { ...NO_MATERIALS, details: { type } };
  }
}

/** Grid layout stops past the bar limit, so such an element would be counted short. */
function listCompleteBarSets(element: JobElement, job: Job): BarSet[] {
  const barSets = listBarSets(element, job);
  if (countBars(barSets) > MAX_BAR_COUNT) {
    throw new RangeError(`Element ${element.id} has more than ${MAX_BAR_COUNT} bars.`);
  }
  return barSets;
}

/** Every quantity of a job that passes `validateElement` and `validateJobLimits`. */
export function calculateTakeoff(job: Job): Takeoff {
  const order = calculateOrder(job);
  const barSetsByElement = job.elements.map((element) => listCompleteBarSets(element, job));
  const elements = job.elements.flatMap((element, index) => {
    const elementOrder = order.elements[index];
    const barGroups = groupBarsByRole(barSetsByElement[index] ?? [], job);
    return elementOrder
      ? [{ ...elementOrder, ...calculateElementMaterials(element), barGroups }]
      : [];
  });
  return {
    ...order,
    ...sumMaterials(elements),
    elements,
    rebar: calculateRebar(barSetsByElement.flat(), job),
  };
}
