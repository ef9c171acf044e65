import type { BarSize } from '../../api/generated/types.gen';

export type BarRole =
  | 'gridAlongX'
  | 'gridAlongY'
  | 'edge'
  | 'corner'
  | 'horizontal'
  | 'upright'
  | 'interiorFooting'
  | 'vertical'
  | 'tie';

/** An element's bars of one role. The shortest and longest lengths exclude laps. */
export interface BarGroup {
  role: BarRole;
  barSize: BarSize;
  barCount: number;
  minLengthFt: number;
  maxLengthFt: number;
  barSets: { lengthFt: number; barCount: number }[];
  lapCount: number;
  /** Includes laps. */
  totalLengthFt: number;
}

/** `stickCount` sticks that are each cut into `pieces`, longest first, leaving `offcutFt`. */
export interface CuttingPattern {
  stickCount: number;
  pieces: { lengthFt: number; count: number }[];
  offcutFt: number;
}

export interface RebarTakeoff {
  barSize: BarSize;
  lapIn: number;
  isLapOverridden: boolean;
  barCount: number;
  lapCount: number;
  /** Includes laps. */
  totalLengthFt: number;
  unitWeightLbPerFt: number;
  weightLb: number;
  /** `totalLengthFt` divided by the stick length, rounded up. */
  stickCount: number;
  /** The sum of `stickCount` over `cuttingPatterns`. */
  cutListStickCount: number;
  /** The count that the job's `stickBasis` names. */
  orderedStickCount: number;
  /** Uncut sticks come first, as a pattern with one piece of full length. */
  cuttingPatterns: CuttingPattern[];
}
