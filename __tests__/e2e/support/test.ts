import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** The status bar and home indicator of a 390 × 844 pt iPhone, in points. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** react-native-web reports these for React Native APIs that are correct on a phone. */
const PREVIEW_ONLY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  '`useNativeDriver` is not supported',
];

/** Redux Toolkit logs this when its development-only checks exceed 32 ms, which depends on CPU load. */
const SLOW_CHECK_WARNING = 'InvariantMiddleware took';

const IGNORED_WARNINGS = [...PREVIEW_ONLY_WARNINGS, SLOW_CHECK_WARNING];

/** Playwright's `test`, with a phone's safe areas. A page error or console warning fails it. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack || error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !IGNORED_WARNINGS.some((text) => message.text().includes(text))) {
        problems.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await runTest(page);

    expect(problems, 'page errors and console warnings').toEqual([]);
  },
});
