import express from 'express';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http/startHttpServer.js';

export const GOOGLE_CLIENT_ID = 'web-client.apps.googleusercontent.com';

const KEY_ID = 'test-key';
const keyPair = await generateKeyPair('RS256');

/** Signs a valid ID token with `overrides` applied. An undefined value removes the claim. */
export function signIdToken(
  overrides: JWTPayload = {},
  privateKey: CryptoKey = keyPair.privateKey,
): Promise<string> {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: GOOGLE_CLIENT_ID,
    sub: '108000000000000000001',
    email: 'dana@example.com',
    email_verified: true,
    iat: 1_700_000_000,
    exp: 4_100_000_000,
    ...overrides,
  })
    .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
    .sign(privateKey);
}

/** Serves the public key of `signIdToken` on loopback with `status`, and returns its URL. */
export async function startGoogleKeyServer(status = 200): Promise<string> {
  const keys = [{ ...(await exportJWK(keyPair.publicKey)), kid: KEY_ID, alg: 'RS256' }];
  const app = express().get('/certs', (_request, response) => {
    response.status(status).json({ keys });
  });
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.stop());
  return `http://127.0.0.1:${server.port}/certs`;
}
