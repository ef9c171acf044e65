import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/quarteryard';

it('needs only DATABASE_URL', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '0.0.0.0',
    port: 4000,
    logLevel: 'info',
  });
});

it('reads PORT as a number', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '8080' }).port).toBe(8080);
});

it.each(['', 'http', '-1', '80.5', '65536'])('rejects PORT "%s"', (PORT) => {
  expect(() => parseConfig({ DATABASE_URL, PORT })).toThrow('PORT');
});

it('rejects a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

it('rejects another protocol without repeating the URL', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/quarteryard' })).toThrow(
    new Error('Invalid configuration. DATABASE_URL: expected a postgres:// URL'),
  );
});
