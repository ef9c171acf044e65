import { test as baseTest, type ConsoleMessage, expect, type Page } from '@playwright/test';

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

/** The message of the error that the preview's render fault throws. */
const RENDER_FAULT_MESSAGE = 'Injected render fault';

const IGNORED_WARNINGS = [...PREVIEW_ONLY_WARNINGS, SLOW_CHECK_WARNING, RENDER_FAULT_MESSAGE];

/** The page errors and console warnings of the running test. A worker runs one test at a time. */
let problems: string[] = [];
/** The pages that the running test opened with `adoptPage`. */
let adoptedPages: Page[] = [];

export function getApiUrl(): string {
  return process.env.API_URL ?? 'http://127.0.0.1:4000';
}

/** Chromium logs each failed request, including the API errors that the app handles. */
function isFailedApiRequest(message: ConsoleMessage) {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(getApiUrl())
  );
}

async function preparePage(page: Page) {
  page.on('pageerror', (error) => problems.push(error.stack || error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_WARNINGS.some((text) => message.text().includes(text));
    if (isProblem && !isIgnored && !isFailedApiRequest(message)) {
      problems.push(message.text());
    }
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Gives `page` the safe areas and console guard of the test's own page, and closes it afterwards. */
export async function adoptPage(page: Page): Promise<void> {
  adoptedPages.push(page);
  await preparePage(page);
}

/** Playwright's `test`, with a phone's safe areas. A page error or console warning fails it. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    problems = [];
    adoptedPages = [];
    await preparePage(page);

    await runTest(page);

    await Promise.all(adoptedPages.map((adoptedPage) => adoptedPage.context().close()));
    expect(problems, 'page errors and console warnings').toEqual([]);
  },
});
