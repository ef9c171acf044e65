import type Fraction from 'fraction.js';

import type { VolumeFormula } from './order';

export interface VolumeTerm {
  formula: VolumeFormula;
  volumeCuNm: Fraction;
  /** Set only for a part that has its own pour; other parts are in the element's. */
  pourNumber?: number;
}

export interface ElementVolume {
  /** The slab area, which is zero for other elements. */
  areaSqNm: Fraction;
  terms: VolumeTerm[];
}
