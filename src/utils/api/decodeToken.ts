import { jwtDecode } from 'jwt-decode';

export interface DecodedToken {
  value: string;
  userId: string;
  expiresAtMs: number;
}

/** Reads the claims without verifying the signature. Returns null if `sub` or `exp` is unreadable. */
export function decodeToken(value: string): DecodedToken | null {
  try {
    const { sub, exp } = jwtDecode(value);
    return sub && exp ? { value, userId: sub, expiresAtMs: exp * 1000 } : null;
  } catch {
    return null;
  }
}
