import type { Job } from '../api/generated/types.gen';
import { formatCalendarDate } from '../i18n/calendarDate';
import { getPourDetails, getPourName } from '../job/pours';
import { calculateOrder } from '../takeoff/calculateOrder';
import { describeLoads } from './describeLoads';
import type { TextContext } from './exportContext';
import { flattenText } from './flattenText';

/** Returns the order of one pour, for dispatch. A mix, date or address that is unset says so. */
export function createOrderText(
  job: Job,
  pourNumber: number,
  context: TextContext & { locale: string },
): string {
  const { translate, formatter, locale } = context;
  const { pours } = calculateOrder(job);
  const pour = pours.find((candidate) => candidate.pourNumber === pourNumber);
  if (!pour) throw new RangeError(`Job ${job.id} has no concrete in pourNumber ${pourNumber}.`);

  const { name, date, mixNote } = getPourDetails(job.pours, pourNumber);
  const isPourNamed = name !== '' || pours.length > 1;
  const toConfirm = translate('exportFile.order.toConfirm');
  const lines = [
    translate('exportFile.order.title', { name: job.name }),
    isPourNamed ? getPourName(job, pourNumber, translate) : '',
    translate('exportFile.order.volume', {
      volume: formatter.formatOrderedVolume(pour.orderedYd).text,
    }),
    translate('exportFile.order.mix', { mix: (mixNote ?? job.strengthNote) || toConfirm }),
    translate('exportFile.order.loads', {
      loads: describeLoads(pour.loads, context),
      trucks: translate('common.truckCount', { count: pour.truckCount }),
    }),
    translate('exportFile.order.date', {
      date: date ? formatCalendarDate(date, locale) : toConfirm,
    }),
    translate('exportFile.order.address', { address: job.address || toConfirm }),
  ];
  return lines.map(flattenText).filter(Boolean).join('\n');
}
