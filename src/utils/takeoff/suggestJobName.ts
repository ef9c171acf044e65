import type { TFunction } from 'i18next';
import type { Job, JobElement } from '../api/generated/types.gen';
import { getContourBounds } from '../geometry/bounds';
import type { Formatter } from '../i18n/createFormatter';
import { sumBy } from './arithmetic';
import { calculateOrder } from './calculateOrder';

/** Returns a job name from the type and size of `element`, such as 30' × 20' slab. */
export function suggestJobName(
  job: Job,
  element: JobElement,
  { formatCompactLength }: Formatter,
  t: TFunction,
): string {
  const { type, params } = element;
  switch (type) {
    case 'slab': {
      const { minX, minY, maxX, maxY } = getContourBounds(params);
      return t(`jobs.suggestedNames.${params.shape === 'circle' ? 'roundSlab' : 'slab'}`, {
        length: formatCompactLength(maxX - minX),
        width: formatCompactLength(maxY - minY),
      });
    }
    case 'foundation': {
      const [elementOrder] = calculateOrder({ ...job, elements: [element] }).elements;
      const [perimeterFt = 0] = (elementOrder?.volumeParts ?? []).flatMap((part) =>
        part.kind === 'footing' ? part.lengthFt : [],
      );
      return t('jobs.suggestedNames.foundation', {
        length: formatCompactLength(perimeterFt),
      });
    }
    case 'steps':
      return t('jobs.suggestedNames.steps', {
        count: sumBy(params.flights, (flight) => flight.riserCount),
      });
    case 'pier':
      return t('jobs.suggestedNames.piers', { count: params.pierCount });
  }
}
