import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { findLowContrastText, findSmallTargets, findUnlabeledControls } from './audits';
import { SCENES_BY_SCREEN } from './screenScenes';

const NAVIGATION_DIRECTORY = path.join(__dirname, '../../../src/components/navigation');
const BACKGROUND_COLORS = { light: 'rgb(243, 241, 236)', dark: 'rgb(17, 20, 24)' };
const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const NO_FINDINGS = { unlabeledControls: [], smallTargets: [], lowContrastText: [] };

function readRouteNames(navigatorFileName: string): string[] {
  const source = readFileSync(path.join(NAVIGATION_DIRECTORY, navigatorFileName), 'utf8');
  return source.match(/(?<=\.Screen\s+name=")\w+/g) ?? [];
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('#root > :visible').first()).toHaveCSS(
    'background-color',
    BACKGROUND_COLORS[colorScheme],
  );
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
}

async function auditPage(page: Page): Promise<Record<keyof typeof NO_FINDINGS, string[]>> {
  return {
    unlabeledControls: await findUnlabeledControls(page),
    smallTargets: await findSmallTargets(page),
    lowContrastText: await findLowContrastText(page),
  };
}

test('every route has a scene to audit', () => {
  const routeNames = ['RootNavigator.tsx', 'TabNavigator.tsx'].flatMap(readRouteNames);

  const namesWithoutScene = routeNames.filter((name) => !SCENES_BY_SCREEN[name]?.length);

  // Tabs is the navigator that holds the three tab routes.
  expect(namesWithoutScene).toEqual(['Tabs']);
});

// The `test` fixture fails on a console warning. The audits poll because a fading sheet and a pressed
// control are translucent for a few frames.
for (const [screenName, scenes] of Object.entries(SCENES_BY_SCREEN)) {
  for (const runScene of scenes) {
    test(`${screenName} is accessible after ${runScene.name}`, async ({ page }) => {
      await page.goto('/');
      await runScene(page);

      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        await waitUntilLoaded(page);
        await expect
          .poll(() => auditPage(page), { message: `${colorScheme} scheme`, timeout: 20_000 })
          .toEqual(NO_FINDINGS);
      }

      await page.setViewportSize(SMALLEST_VIEWPORT);
      await expect.poll(() => findSmallTargets(page), { message: 'smallest viewport' }).toEqual([]);
    });
  }
}
