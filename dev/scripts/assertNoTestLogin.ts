import { createDevIdToken, DEFAULT_EMAIL } from '../fakes/createGoogleSignInFake';

/** The prefixes of the test account, of the dev server's ID tokens and of its routes. */
const FORBIDDEN_PREFIXES = [DEFAULT_EMAIL, createDevIdToken(''), '/dev/'];
const STRING_DELIMITERS = ['"', "'", '`'];

/** Throws if a string literal in `bundleSource` starts with one of `FORBIDDEN_PREFIXES`. */
export function assertNoTestLogin(bundleSource: string): void {
  const foundPrefixes = FORBIDDEN_PREFIXES.filter((prefix) =>
    STRING_DELIMITERS.some((delimiter) => bundleSource.includes(delimiter + prefix)),
  );
  if (foundPrefixes.length > 0) {
    throw new Error(`The release bundle contains test login strings: ${foundPrefixes.join(', ')}`);
  }
}
