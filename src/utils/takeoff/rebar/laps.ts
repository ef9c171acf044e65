import type { BarSize, Job, RebarGrade } from '../../api/generated/types.gen';
import { convertInchesToNm } from '../../units/nanometers';
import { BAR_DIAMETERS_IN } from './barSizes';

export type LapSettings = Pick<Job, 'rebarGrade' | 'lapOverridesIn'>;

/** Grade 60 laps of IRC Table R608.5.4(1), which does not list #3. */
export const IRC_LAPS_IN: Job['lapOverridesIn'] = { '#4': 30, '#5': 38, '#6': 45 };

const LAP_DIAMETER_COUNTS: Record<RebarGrade, number> = { 40: 40, 60: 48 };
const MIN_CORNER_LEG_IN = 24;

export function getDefaultLapIn(barSize: BarSize, rebarGrade: RebarGrade): number {
  return BAR_DIAMETERS_IN[barSize] * LAP_DIAMETER_COUNTS[rebarGrade];
}

export function getLapIn(barSize: BarSize, { rebarGrade, lapOverridesIn }: LapSettings): number {
  return lapOverridesIn[barSize] ?? getDefaultLapIn(barSize, rebarGrade);
}

export function getLapNm(barSize: BarSize, laps: LapSettings): number {
  return convertInchesToNm(getLapIn(barSize, laps));
}

/** A corner bar has two legs. */
export function getCornerBarLengthNm(barSize: BarSize, laps: LapSettings): number {
  return 2 * convertInchesToNm(Math.max(getLapIn(barSize, laps), MIN_CORNER_LEG_IN));
}
