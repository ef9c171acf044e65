import { getPlaceData, type Town } from './placeData.js';

const CANDIDATE_COUNT = 200;

interface TownIndex {
  nameKeys: Set<string>;
  rowIndexesByTrigram: Map<string, number[]>;
}

/** The padding gives the first two letters trigrams of their own, which favors prefixes. */
function getTrigrams(nameKey: string): Set<string> {
  const paddedKey = `  ${nameKey} `;
  const trigrams = new Set<string>();
  for (let index = 0; index + 3 <= paddedKey.length; index++) {
    trigrams.add(paddedKey.slice(index, index + 3));
  }
  return trigrams;
}

function createTownIndex(towns: Town[]): TownIndex {
  const rowIndexesByTrigram = new Map<string, number[]>();
  towns.forEach((town, rowIndex) => {
    for (const trigram of getTrigrams(town.nameKey)) {
      const rowIndexes = rowIndexesByTrigram.get(trigram) ?? [];
      rowIndexes.push(rowIndex);
      rowIndexesByTrigram.set(trigram, rowIndexes);
    }
  });
  return { nameKeys: new Set(towns.map((town) => town.nameKey)), rowIndexesByTrigram };
}

let townIndex: TownIndex | undefined;

/** Builds the index on the first call. */
export function getTownIndex(): TownIndex {
  townIndex ??= createTownIndex(getPlaceData().towns);
  return townIndex;
}

export function isTownName(nameKey: string): boolean {
  return getTownIndex().nameKeys.has(nameKey);
}

/**
 * Returns the towns that share the most trigrams with `nameKey`; population breaks ties.
 * An empty `stateCodes` admits every state.
 */
export function findCandidates(nameKey: string, stateCodes: readonly string[]): Town[] {
  const { towns } = getPlaceData();
  const trigrams = getTrigrams(nameKey);
  const matchCounts = new Uint8Array(towns.length);
  for (const trigram of trigrams) {
    for (const rowIndex of getTownIndex().rowIndexesByTrigram.get(trigram) ?? []) {
      matchCounts[rowIndex] = (matchCounts[rowIndex] ?? 0) + 1;
    }
  }

  const townsByMatchCount = Array.from({ length: trigrams.size + 1 }, (): Town[] => []);
  towns.forEach((town, rowIndex) => {
    const matchCount = matchCounts[rowIndex];
    if (matchCount && (stateCodes.length === 0 || stateCodes.includes(town.stateCode))) {
      townsByMatchCount[matchCount]?.push(town);
    }
  });
  return townsByMatchCount
    .reverse()
    .flatMap((bucket) => bucket.slice(0, CANDIDATE_COUNT))
    .slice(0, CANDIDATE_COUNT);
}
