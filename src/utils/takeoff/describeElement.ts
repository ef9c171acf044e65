import type { TFunction } from 'i18next';
import type { Flight, JobElement } from '../api/generated/types.gen';
import { getContourBounds } from '../geometry/bounds';
import type { Formatter } from '../i18n/createFormatter';
import type { ElementOrder } from './order/order';

function describeFlights(flights: Flight[], t: TFunction): string {
  const riserCount = flights.reduce((sum, flight) => sum + flight.riserCount, 0);
  const [flight] = flights;
  return flight && flights.length === 1
    ? t(`elementEditor.summary.${flight.supportType}`, { count: riserCount })
    : t('elementEditor.summary.flights', { flightCount: flights.length, riserCount });
}

/** Returns the one-line size of an element, such as 24' × 24' × 4". */
export function describeElement(
  { type, params }: JobElement,
  { areaSqFt, volumeParts }: ElementOrder,
  { formatArea, formatCompactLength, formatSectionLength }: Formatter,
  t: TFunction,
): string {
  switch (type) {
    case 'slab': {
      const { minX, minY, maxX, maxY } = getContourBounds(params);
      return t(`elementEditor.summary.${params.shape}`, {
        length: formatCompactLength(maxX - minX),
        width: formatCompactLength(maxY - minY),
        area: formatArea(areaSqFt).text,
        thickness: formatSectionLength(params.thicknessIn),
      });
    }
    case 'foundation': {
      const [perimeterFt = 0] = volumeParts.flatMap((part) =>
        part.kind === 'footing' ? part.lengthFt : [],
      );
      return t(`elementEditor.summary.${params.wallHeightIn > 0 ? 'wall' : 'footing'}`, {
        length: formatCompactLength(perimeterFt),
      });
    }
    case 'steps':
      return describeFlights(params.flights, t);
    case 'pier':
      return t('elementEditor.summary.piers', {
        pierCount: params.pierCount,
        size: formatSectionLength(params.sizeIn),
        depth: formatCompactLength(params.depthFt),
      });
  }
}
