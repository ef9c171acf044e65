import { assertNoTestLogin } from '../../dev/scripts/assertNoTestLogin';

it.each([
  ["var email = 'contractor@example.com';", 'contractor@example.com'],
  ['return `dev:${email}`;', 'dev:'],
  ['http.post("/dev/account");', '/dev/'],
])('rejects %s', (bundleSource, expectedPrefix) => {
  expect(() => assertNoTestLogin(bundleSource)).toThrow(`test login strings: ${expectedPrefix}`);
});

it('accepts /dev/ inside a URL', () => {
  expect(() => assertNoTestLogin('"https://example.com/blob/dev/index.js"')).not.toThrow();
});
