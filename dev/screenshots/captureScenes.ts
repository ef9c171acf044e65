import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../../__tests__/e2e/support/test';

/** Drives the app from its first launch to the state to capture. */
type Scene = (page: Page) => Promise<void>;

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Longer than the app's longest transition. */
const SETTLE_DELAY_MS = 400;

const { WIDTH = '390', TEXT_SCALE = '1' } = process.env;
const widthSuffix = WIDTH === '390' ? '' : `-w${WIDTH}`;
const textScaleSuffix = TEXT_SCALE === '1' ? '' : `-x${TEXT_SCALE}`;

function registerScene(sceneName: string, runScene: Scene): void {
  for (const colorScheme of COLOR_SCHEMES) {
    const imageName = `${sceneName}-${colorScheme}${widthSuffix}${textScaleSuffix}`;
    test(imageName, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(`/?textScale=${TEXT_SCALE}`);
      await runScene(page);
      await page.locator('#root > :visible').first().waitFor();
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`) });
    });
  }
}

test.use({ viewport: { width: Number(WIDTH), height: 844 } });

const loadModule = createRequire(__filename);
for (const fileName of readdirSync(SCENES_DIRECTORY)) {
  const scenes: Record<string, Scene> = loadModule(path.join(SCENES_DIRECTORY, fileName));
  for (const [exportName, runScene] of Object.entries(scenes)) {
    registerScene(`${path.parse(fileName).name}-${exportName}`, runScene);
  }
}
