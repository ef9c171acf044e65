import { zName } from '../api/generated/zod.gen';

/** Returns `name` if it is unused, else its stem with the lowest unused number: "Slab 2". */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  const stemCharacters = Array.from(name.replace(/ \d{1,2}$/, ''));
  let candidate = name;
  for (let number = 2; usedNames.includes(candidate); number += 1) {
    const suffix = ` ${number}`;
    // Drops whole code points, because half of a surrogate pair is not a valid name.
    while (stemCharacters.join('').length + suffix.length > (zName.maxLength ?? Infinity)) {
      stemCharacters.pop();
    }
    candidate = stemCharacters.join('') + suffix;
  }
  return candidate;
}
