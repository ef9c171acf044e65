import type { FoundationParams } from '../../api/generated/types.gen';
import { listWallRuns, type WallRun } from '../../geometry/wallPath';
import { sumBy } from '../arithmetic';
import { memoizeByReference } from '../memoizeByReference';

export interface FoundationGeometry {
  runs: WallRun[];
  perimeterNm: number;
  /** Runs 0 to `cornerCount` − 1 end at a corner. */
  cornerCount: number;
  freeEndCount: number;
}

export const measureFoundation = memoizeByReference(
  (params: FoundationParams): FoundationGeometry => {
    const runs = listWallRuns(params);
    return {
      runs,
      perimeterNm: sumBy(runs, (run) => run.lengthNm),
      cornerCount: params.isClosed ? runs.length : runs.length - 1,
      freeEndCount: params.isClosed ? 0 : 2,
    };
  },
);
