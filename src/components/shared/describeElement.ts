import type { TFunction } from 'i18next';
import type { JobElement } from '../../utils/api/generated/types.gen';
import { getContourBounds } from '../../utils/geometry/bounds';
import type { Formatter } from '../../utils/i18n/createFormatter';
import type { ElementOrder } from '../../utils/takeoff/takeoff';

/** Returns the one-line size of a slab, such as 24' × 24' × 4". Other types have none. */
export function describeElement(
  element: JobElement,
  { areaSqFt }: ElementOrder,
  formatter: Formatter,
  t: TFunction,
): string | undefined {
  if (element.type !== 'slab') return undefined;
  const { minX, minY, maxX, maxY } = getContourBounds(element.params);
  return t(`jobEditor.slabSummary.${element.params.shape}`, {
    length: formatter.formatCompactLength(maxX - minX),
    width: formatter.formatCompactLength(maxY - minY),
    area: formatter.formatArea(areaSqFt).text,
    thickness: formatter.formatSectionLength(element.params.thicknessIn),
  });
}
