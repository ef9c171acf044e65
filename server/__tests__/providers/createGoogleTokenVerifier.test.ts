import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { createGoogleTokenVerifier } from '../../src/providers/createGoogleTokenVerifier.js';
import {
  GOOGLE_CLIENT_ID,
  signIdToken,
  startGoogleKeyServer,
} from '../support/startGoogleKeyServer.js';

async function verifyIdToken(idToken: string, keySetStatus?: number) {
  const verifier = createGoogleTokenVerifier({
    googleClientIds: ['other-client', GOOGLE_CLIENT_ID],
    googleKeySetUrl: await startGoogleKeyServer(keySetStatus),
  });
  return verifier.verifyIdToken(idToken);
}

it.each(['https://accounts.google.com', 'accounts.google.com'])(
  'accepts the issuer %s',
  async (iss) => {
    expect(await verifyIdToken(await signIdToken({ iss }))).toEqual({
      googleId: '108000000000000000001',
      email: 'dana@example.com',
    });
  },
);

it.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'another-app' }],
  ['a past expiry', { exp: 1_700_003_600 }],
  ['no exp', { exp: undefined }],
  ['no iat', { iat: undefined }],
  ['no sub', { sub: undefined }],
  ['no email', { email: undefined }],
  ['an unverified email', { email_verified: false }],
])('rejects a token with %s', async (_description, claims) => {
  expect(await verifyIdToken(await signIdToken(claims))).toBeNull();
});

it('rejects a token signed with another key', async () => {
  const { privateKey } = await generateKeyPair('RS256');

  expect(await verifyIdToken(await signIdToken({}, privateKey))).toBeNull();
});

it('rejects an HS256 token', async () => {
  const idToken = await new SignJWT().setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));

  expect(await verifyIdToken(idToken)).toBeNull();
});

it('rejects an unsigned token', async () => {
  expect(await verifyIdToken(new UnsecuredJWT().encode())).toBeNull();
});

it('throws when the key set is unavailable', async () => {
  await expect(verifyIdToken(await signIdToken(), 500)).rejects.toThrow();
});
