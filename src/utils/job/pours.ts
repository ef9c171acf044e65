import type { TFunction } from 'i18next';
import type { Job, JobElement, PourDetails } from '../api/generated/types.gen';
import { zPourNumber } from '../api/generated/zod.gen';

const ALL_POUR_NUMBERS = Array.from({ length: zPourNumber.maxValue ?? 0 }, (_, index) => index + 1);

/** Returns the stored details of `pourNumber`, or the defaults if it was never edited. */
export function getPourDetails(pours: readonly PourDetails[], pourNumber: number): PourDetails {
  const defaults = { name: '', date: null, mixNote: null, wastePct: null, isSplitEvenly: false };
  return pours.find((pour) => pour.pourNumber === pourNumber) ?? { pourNumber, ...defaults };
}

export function getPourName(job: Job, pourNumber: number, t: TFunction): string {
  return getPourDetails(job.pours, pourNumber).name || t('pours.defaultName', { pourNumber });
}

function listElementPourNumbers({ type, params, pourNumber }: JobElement): number[] {
  const hasWall = type === 'foundation' && params.wallHeightIn > 0;
  return hasWall ? [pourNumber, params.wallPourNumber] : [pourNumber];
}

/** Returns the pours that have concrete or stored details, and `alsoUsed`, in ascending order. */
export function listUsedPourNumbers(job: Job, alsoUsed: readonly number[] = []): number[] {
  const usedNumbers = new Set([
    ...job.elements.flatMap(listElementPourNumbers),
    ...job.pours.map(({ pourNumber }) => pourNumber),
    ...alsoUsed,
  ]);
  return ALL_POUR_NUMBERS.filter((pourNumber) => usedNumbers.has(pourNumber));
}

/** Returns the lowest pour number without concrete or details, or undefined when all are in use. */
export function findUnusedPourNumber(
  job: Job,
  alsoUsed: readonly number[] = [],
): number | undefined {
  const usedNumbers = listUsedPourNumbers(job, alsoUsed);
  return ALL_POUR_NUMBERS.find((pourNumber) => !usedNumbers.includes(pourNumber));
}

/** A foundation's wall moves too if it shares the footing's pour. */
export function moveElementToPour(element: JobElement, pourNumber: number): JobElement {
  if (element.type === 'foundation' && element.params.wallPourNumber === element.pourNumber) {
    return { ...element, pourNumber, params: { ...element.params, wallPourNumber: pourNumber } };
  }
  return { ...element, pourNumber };
}

/** False for a single slab, unless its pour still has details from when the job was larger. */
export function hasPourControls({ elements, pours }: Job): boolean {
  const [firstElement] = elements;
  if (!firstElement) return false;
  if (elements.length > 1 || firstElement.type !== 'slab') return true;
  const { name, date, mixNote, wastePct } = getPourDetails(pours, firstElement.pourNumber);
  return name !== '' || date !== null || mixNote !== null || wastePct !== null;
}
