import Fuse, { type IFuseOptions } from 'fuse.js';
import type { Interpretation } from './parseQuery.js';
import type { Town } from './placeData.js';
import { findCandidates } from './townIndex.js';

export const FUSE_OPTIONS: IFuseOptions<{ nameKey: string }> = {
  keys: ['nameKey'],
  includeScore: true,
  ignoreFieldNorm: true,
  threshold: 0.4,
  distance: 20,
};

// The weights use the scale of a fuse.js score: the fraction of letters that are wrong.
const EXACT_NAME_BONUS = 0.2;
const BONUS_PER_POPULATION_DIGIT = 0.05;
const PENALTY_PER_EXTRA_LETTER = 0.01;
const PENALTY_BY_STATE_MATCH = { none: 0, complete: 0.05, prefix: 0.2 };
const MIN_POPULATION = 100;

function sortLetters(text: string): string {
  return text.split('').sort().join('');
}

/** Lower is better. */
function calculateCost(town: Town, fuseScore: number, interpretation: Interpretation): number {
  const { nameKey, stateMatch } = interpretation;
  const extraLetterCount = Math.abs(town.nameKey.length - nameKey.length);
  // fuse.js counts two transposed letters as two errors.
  const isTransposed = extraLetterCount === 0 && sortLetters(town.nameKey) === sortLetters(nameKey);
  return (
    (isTransposed ? fuseScore / 2 : fuseScore) +
    extraLetterCount * PENALTY_PER_EXTRA_LETTER +
    PENALTY_BY_STATE_MATCH[stateMatch] -
    (town.nameKey === nameKey ? EXACT_NAME_BONUS : 0) -
    Math.log10(Math.max(town.population, MIN_POPULATION)) * BONUS_PER_POPULATION_DIGIT
  );
}

/** Returns each town that matches one of `interpretations`, best first. */
export function rankTowns(interpretations: readonly Interpretation[]): Town[] {
  const matches = interpretations.flatMap((interpretation) => {
    const candidates = findCandidates(interpretation.nameKey, interpretation.stateCodes);
    return new Fuse<Town>(candidates, FUSE_OPTIONS)
      .search(interpretation.nameKey)
      .map(({ item, score = 0 }) => ({
        town: item,
        cost: calculateCost(item, score, interpretation),
      }));
  });
  matches.sort((first, second) => first.cost - second.cost);
  return [...new Set(matches.map((match) => match.town))];
}
