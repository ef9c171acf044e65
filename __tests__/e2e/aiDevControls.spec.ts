import { signIn } from './support/account';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

for (const [label, value, path] of [
  ['AI result', 'incomplete', '/dev/ai'],
  ['AI reads used', '69', '/dev/account'],
] as const) {
  test(`the dev server accepts the "${label}" control's request`, async ({ page }) => {
    await signIn(page);
    const response = page.waitForResponse(
      (candidate) => candidate.url().endsWith(path) && candidate.request().method() === 'POST',
    );
    await page.getByLabel(label).selectOption(value);
    expect((await response).ok()).toBe(true);
  });
}
