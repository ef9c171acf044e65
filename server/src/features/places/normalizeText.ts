const WORDS_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Returns lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFD')
    .replace(/[\p{Mark}'‘’ʻ]/gu, '')
    .toLowerCase();
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/**
 * Joins `words` without spaces, so that "Mc Call" equals "McCall".
 * The last word is never expanded, because it may be incomplete.
 */
export function createNameKey(words: readonly string[]): string {
  const leadingWords = words.slice(0, -1).map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word);
  return [...leadingWords, ...words.slice(-1)].join('');
}
