import { createNameKey, splitWords } from './normalizeText.js';
import { STATE_NAMES } from './placeData.js';
import { isTownName } from './townIndex.js';

/** One way to divide the query into a town and a state. */
export interface Interpretation {
  nameKey: string;
  /** Empty without a state. An incomplete state name can match several. */
  stateCodes: string[];
  stateMatch: 'none' | 'complete' | 'prefix';
}

interface ParsedQuery {
  /** The 1 to 5 digits that end the query. */
  zipCodePrefix: string | undefined;
  interpretations: Interpretation[];
}

const COUNTRY_PATTERN = /[\s,]+(usa?|u\.s\.(a\.?)?|united states( of america)?)[\s,.]*$/i;
const COUNTY_PATTERN = /,[^,]* (county|parish)(?=,|$)/i;
const ZIP_CODE_PATTERN = /\b(?:(\d{5})(?:[-\s]?\d{0,4})|(\d{1,4}))[\s,.]*$/;
const STREET_TYPE_PATTERN =
  /^(st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|way|pl|cir|hwy|pkwy)$/;
const MAX_STATE_WORD_COUNT = 3;
/** fuse.js splits a longer pattern into several searches. */
const MAX_NAME_KEY_LENGTH = 32;

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({
  code,
  nameKey: createNameKey(splitWords(name)),
}));

function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** The words of an address may still start with part of the street: "NW Washington". */
function findTownNameKey(words: string[]): string {
  const suffixKeys = words.map((_word, index) => createNameKey(words.slice(index)));
  return suffixKeys.find(isTownName) ?? createNameKey(words);
}

function matchState(words: string[]): Omit<Interpretation, 'nameKey'> {
  const key = createNameKey(words);
  const code = words.join('').toUpperCase();
  const state = STATES.find((candidate) => candidate.code === code || candidate.nameKey === key);
  if (state) {
    return { stateCodes: [state.code], stateMatch: 'complete' };
  }
  const states = STATES.filter((candidate) => candidate.nameKey.startsWith(key));
  return { stateCodes: states.map((candidate) => candidate.code), stateMatch: 'prefix' };
}

function isState(words: string[]): boolean {
  return matchState(words).stateMatch === 'complete';
}

/** Returns the words after the street and unit of an address, or all words of any other text. */
function removeStreet(text: string): string[] {
  const segments = text.split(/[,\n]/).filter((segment) => segment.trim() !== '');
  const townSegments = segments.slice(segments.findLastIndex(hasDigit) + 1).slice(-2);
  const townWords = splitWords(townSegments.join(' '));
  if (!hasDigit(text) || (townWords.length > 0 && !isState(townWords))) {
    return townWords;
  }
  // No comma separates the street from the town. A final "ct" is Connecticut, not a court.
  const words = splitWords(text);
  const streetTypeIndex = words.findIndex(
    (word, index) => STREET_TYPE_PATTERN.test(word) && !isState(words.slice(index)),
  );
  return words.slice(Math.max(streetTypeIndex, words.findLastIndex(hasDigit)) + 1);
}

function listInterpretations(text: string): Interpretation[] {
  const words = removeStreet(text);
  const getNameKey = hasDigit(text) ? findTownNameKey : createNameKey;
  const interpretations: Interpretation[] = [];
  for (let stateWordCount = 1; stateWordCount <= MAX_STATE_WORD_COUNT; stateWordCount++) {
    const state = matchState(words.slice(-stateWordCount));
    if (state.stateCodes.length > 0) {
      interpretations.push({ nameKey: getNameKey(words.slice(0, -stateWordCount)), ...state });
    }
  }
  // Many states are also town names: "Yakima Washington" must not be shortened to "Washington".
  const endsWithState = interpretations.some(({ stateMatch }) => stateMatch === 'complete');
  const wholeNameKey = endsWithState ? createNameKey(words) : getNameKey(words);
  interpretations.push({ nameKey: wholeNameKey, stateCodes: [], stateMatch: 'none' });
  return interpretations.filter(
    ({ nameKey }) => nameKey.length > 0 && nameKey.length <= MAX_NAME_KEY_LENGTH,
  );
}

/** Reads `query` as "[street] [town] [county] [state] [ZIP code] [country]". */
export function parseQuery(query: string): ParsedQuery {
  const text = query.replace(COUNTRY_PATTERN, '').replace(COUNTY_PATTERN, '');
  const zipCodeMatch = ZIP_CODE_PATTERN.exec(text);
  return {
    zipCodePrefix: zipCodeMatch?.[1] ?? zipCodeMatch?.[2],
    interpretations: listInterpretations(text.slice(0, zipCodeMatch?.index)),
  };
}
