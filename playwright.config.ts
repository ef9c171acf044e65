import { defineConfig } from '@playwright/test';
import { findChromium } from './__tests__/e2e/support/findChromium';

// Workers load this file again and inherit the variable. Concurrent runs get distinct directories.
process.env.E2E_OUTPUT_DIRECTORY ??= `${__dirname}/build/e2e/${process.pid}`;

export default defineConfig({
  globalSetup: './__tests__/e2e/support/startServers.ts',
  outputDir: `${process.env.E2E_OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: 'captureScenes.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
