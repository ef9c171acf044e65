import type { LoadGroup } from '../takeoff/order/order';
import type { TextContext } from './exportContext';

/** Returns "3 × 10.00 yd³ + 4.25 yd³". */
export function describeLoads(loads: readonly LoadGroup[], context: TextContext): string {
  const { translate, formatter } = context;
  return loads
    .map(({ loadYd, truckCount }) => {
      const load = formatter.formatOrderedVolume(loadYd).text;
      return truckCount === 1
        ? load
        : translate('results.loads.repeated', {
            truckCount: formatter.formatCount(truckCount),
            load,
          });
    })
    .join(' + ');
}
