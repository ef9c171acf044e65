import type { BarSize, Job } from '../../api/generated/types.gen';
import { convertNmToFeet } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import type { BarGroup, RebarTakeoff } from './rebar';
import { countBars, type BarSet } from './barSet';
import { BAR_SIZES, BAR_WEIGHTS_LB_PER_FT } from './barSizes';
import { packPieces, STICK_LENGTH_FT, STICK_LENGTH_NM } from './cutList';
import { getLapIn, getLapNm, type LapSettings } from './laps';

/** Bars as they are cut: one whole stick per lap, and one last piece per bar. */
interface SplicedBars {
  lapCount: number;
  lastPieceCountsByLengthNm: Map<number, number>;
  totalLengthFt: number;
  stickCount: number;
}

/** Whole sticks are counted apart from the pieces, which keeps the sum of nanometers under 2^53. */
function spliceBars(barSets: readonly BarSet[], lapNm: number): SplicedBars {
  const advancePerStickNm = STICK_LENGTH_NM - lapNm;
  const lastPieceCountsByLengthNm = new Map<number, number>();
  let lapCount = 0;
  let lastPiecesNm = 0;
  for (const { lengthNm, barCount } of barSets) {
    const lapsPerBar = Math.max(0, Math.ceil((lengthNm - STICK_LENGTH_NM) / advancePerStickNm));
    const pieceNm = lengthNm - lapsPerBar * advancePerStickNm;
    lastPieceCountsByLengthNm.set(
      pieceNm,
      (lastPieceCountsByLengthNm.get(pieceNm) ?? 0) + barCount,
    );
    lapCount += lapsPerBar * barCount;
    lastPiecesNm += pieceNm * barCount;
  }
  return {
    lapCount,
    lastPieceCountsByLengthNm,
    totalLengthFt: lapCount * STICK_LENGTH_FT + convertNmToFeet(lastPiecesNm),
    stickCount: lapCount + Math.ceil(lastPiecesNm / STICK_LENGTH_NM),
  };
}

function calculateBarSizeTakeoff(barSize: BarSize, barSets: BarSet[], job: Job): RebarTakeoff {
  const spliced = spliceBars(barSets, getLapNm(barSize, job));
  const { lapCount, totalLengthFt, stickCount } = spliced;
  const pieceCounts = new Map(spliced.lastPieceCountsByLengthNm);
  pieceCounts.set(STICK_LENGTH_NM, (pieceCounts.get(STICK_LENGTH_NM) ?? 0) + lapCount);
  const cuttingPatterns = packPieces(pieceCounts);
  const cutListStickCount = sumBy(cuttingPatterns, (pattern) => pattern.stickCount);
  return {
    barSize,
    lapIn: getLapIn(barSize, job),
    isLapOverridden: job.lapOverridesIn[barSize] !== undefined,
    barCount: countBars(barSets),
    lapCount,
    totalLengthFt,
    unitWeightLbPerFt: BAR_WEIGHTS_LB_PER_FT[barSize],
    weightLb: totalLengthFt * BAR_WEIGHTS_LB_PER_FT[barSize],
    stickCount,
    cutListStickCount,
    orderedStickCount: job.stickBasis === 'cutList' ? cutListStickCount : stickCount,
    cuttingPatterns,
  };
}

/** Pools the bars of every element by size, so that one element's offcuts serve another. */
export function calculateRebar(barSets: readonly BarSet[], job: Job): RebarTakeoff[] {
  return BAR_SIZES.flatMap((barSize) => {
    const setsOfSize = barSets.filter((barSet) => barSet.barSize === barSize);
    return setsOfSize.length > 0 ? [calculateBarSizeTakeoff(barSize, setsOfSize, job)] : [];
  });
}

/** Summarizes one element's `barSets` by role. Within an element, a role has one bar size. */
export function groupBarsByRole(barSets: readonly BarSet[], laps: LapSettings): BarGroup[] {
  const barSizesByRole = new Map(barSets.map((barSet) => [barSet.role, barSet.barSize]));
  return Array.from(barSizesByRole, ([role, barSize]) => {
    const setsOfRole = barSets.filter((barSet) => barSet.role === role);
    const lengthsNm = setsOfRole.map((barSet) => barSet.lengthNm);
    const { lapCount, totalLengthFt } = spliceBars(setsOfRole, getLapNm(barSize, laps));
    return {
      role,
      barSize,
      barCount: countBars(setsOfRole),
      minLengthFt: convertNmToFeet(lengthsNm.reduce((a, b) => Math.min(a, b))),
      maxLengthFt: convertNmToFeet(lengthsNm.reduce((a, b) => Math.max(a, b))),
      barSets: setsOfRole.map(({ lengthNm, barCount }) => ({
        lengthFt: convertNmToFeet(lengthNm),
        barCount,
      })),
      lapCount,
      totalLengthFt,
    };
  });
}
