import { convertFeetToNm, convertNmToFeet } from '../../units/nanometers';
import { sumBy } from '../arithmetic';
import type { CuttingPattern } from './rebar';

export const STICK_LENGTH_FT = 20;
export const STICK_LENGTH_NM = convertFeetToNm(STICK_LENGTH_FT);

interface PieceGroup {
  lengthNm: number;
  count: number;
}

interface Cut {
  group: PieceGroup;
  countPerStick: number;
}

/** Binary search of `groups`, longest first, for the first index that is at most `maxLengthNm`. */
function findFirstFittingIndex(groups: readonly PieceGroup[], maxLengthNm: number): number {
  let low = 0;
  let high = groups.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((groups[middle]?.lengthNm ?? 0) > maxLengthNm) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns a function that finds the first index from `startIndex` whose group has pieces left, or
 * `groups.length`. It records each skip, so that exhausted groups are not scanned repeatedly.
 */
function createAvailableIndexFinder(groups: readonly PieceGroup[]): (startIndex: number) => number {
  const skipTargets = groups.map((_, index) => index + 1);
  return (startIndex) => {
    const skippedIndexes: number[] = [];
    let index = startIndex;
    while (groups[index]?.count === 0) {
      skippedIndexes.push(index);
      index = skipTargets[index] ?? groups.length;
    }
    for (const skippedIndex of skippedIndexes) {
      skipTargets[skippedIndex] = index;
    }
    return index;
  };
}

/** Fills one stick, always with the longest remaining piece that fits. */
function fillStick(
  groups: readonly PieceGroup[],
  findAvailableIndex: (startIndex: number) => number,
): { cuts: Cut[]; offcutNm: number } {
  const cuts: Cut[] = [];
  let offcutNm = STICK_LENGTH_NM;
  let index = findAvailableIndex(0);
  for (let group = groups[index]; group; group = groups[index]) {
    const countPerStick = Math.min(group.count, Math.floor(offcutNm / group.lengthNm));
    cuts.push({ group, countPerStick });
    offcutNm -= countPerStick * group.lengthNm;
    index = findAvailableIndex(Math.max(index + 1, findFirstFittingIndex(groups, offcutNm)));
  }
  return { cuts, offcutNm };
}

/**
 * First-fit decreasing, computed stick by stick: each filled stick repeats as often as its pieces
 * last. `countsByLengthNm` has positive lengths of at most one stick.
 */
export function packPieces(countsByLengthNm: ReadonlyMap<number, number>): CuttingPattern[] {
  const groups = Array.from(countsByLengthNm, ([lengthNm, count]) => ({ lengthNm, count }));
  groups.sort((first, second) => second.lengthNm - first.lengthNm);
  const findAvailableIndex = createAvailableIndexFinder(groups);

  const patterns: CuttingPattern[] = [];
  while (findAvailableIndex(0) < groups.length) {
    const { cuts, offcutNm } = fillStick(groups, findAvailableIndex);
    const stickCount = Math.min(
      ...cuts.map(({ group, countPerStick }) => Math.floor(group.count / countPerStick)),
    );
    for (const { group, countPerStick } of cuts) {
      group.count -= stickCount * countPerStick;
    }
    patterns.push({
      stickCount,
      pieces: cuts.map(({ group, countPerStick }) => ({
        lengthFt: convertNmToFeet(group.lengthNm),
        count: countPerStick,
      })),
      offcutFt: convertNmToFeet(offcutNm),
    });
  }
  return patterns;
}

export function sumOffcutsFt(patterns: readonly CuttingPattern[]): number {
  return sumBy(patterns, (pattern) => pattern.stickCount * pattern.offcutFt);
}
