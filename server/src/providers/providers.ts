export interface GoogleIdentity {
  /** The `sub` claim, which stays the same when the email address changes. */
  googleId: string;
  email: string;
}

export interface GoogleTokenVerifier {
  /** Resolves to null for an invalid token. Rejects if Google's key set is unavailable. */
  verifyIdToken(idToken: string): Promise<GoogleIdentity | null>;
}

export interface Purchase {
  /** The store's identifier of the subscription, which stays the same across renewals. */
  id: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null for an invalid receipt. Rejects if the store is unavailable. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}

/** The external services. Each entry point supplies its own implementations. */
export interface Providers {
  googleTokenVerifier: GoogleTokenVerifier;
  /** Null when no store is integrated. */
  receiptVerifier: ReceiptVerifier | null;
}
