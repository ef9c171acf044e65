import type { GoogleSignIn, GoogleSignInResult } from '../../src/utils/platform/services';

export const DEFAULT_EMAIL = 'contractor@example.com';

export const SIGN_IN_OUTCOMES = ['signedIn', 'cancelled', 'unavailable'] as const;

/** Returns the ID token that the dev server accepts for `email`. */
export function createDevIdToken(email: string): string {
  return `dev:${email}`;
}

export function createGoogleSignInFake(
  getEmail: () => string = () => DEFAULT_EMAIL,
  getOutcome: () => GoogleSignInResult['status'] = () => 'signedIn',
): GoogleSignIn {
  return {
    requestIdToken: async () => {
      const status = getOutcome();
      return status === 'signedIn' ? { status, idToken: createDevIdToken(getEmail()) } : { status };
    },
    signOut: async () => undefined,
  };
}
