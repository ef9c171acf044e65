import type { Locator, Page } from '@playwright/test';
import { openTab } from './accountScreens';
import { tapButton } from './actions';
import { setPickedFile } from './files';

/** Returns a PNG of a house mark, drawn on a canvas. */
async function drawLogo(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 240, height: 240 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#14663A';
    context.fill(new Path2D('M120 20 230 110V170H150V110H90V170H10V110Z'));
    context.fillStyle = '#FF6A13';
    context.fillRect(10, 184, 220, 36);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

export async function openTitleBlock(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Title block/);
}

export function getPreview(page: Page): Locator {
  return page.getByRole('group', { name: 'Title block preview' });
}

export async function fillTitleBlock(page: Page, company = 'Peña & Sons Concrete'): Promise<void> {
  await page.getByLabel('Company name').fill(company);
  await page.getByLabel('License number').fill('CCB 204817');
  await page.getByLabel('Drawn by').fill('Ana Peña');
}

export async function addLogo(page: Page): Promise<void> {
  const buffer = await drawLogo(page);
  await setPickedFile(page, { name: 'logo.png', mimeType: 'image/png', buffer });
  await tapButton(page, /^Add a logo/);
}

/** Picks a valid image, and corrupts its upload so that the server rejects it. */
export async function addRejectedLogo(page: Page): Promise<void> {
  await page.route('**/media/logo', (route) =>
    route.continue({ postData: JSON.stringify({ base64: btoa('not an image') }) }),
  );
  await addLogo(page);
}
