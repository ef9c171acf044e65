import type { Locator, Page } from '@playwright/test';
import type { AccountState } from '../../../dev/fakes/setAccountState';
import { signIn } from './account';
import { pressKeys, tapButton } from './actions';
import { waitForSharedFile } from './files';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Enters a 30 × 20 ft slab and ends on Results. With `state`, signs in first. */
export async function openSlabResults(page: Page, state?: AccountState): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  if (state) await signIn(page, { state });
  await tapButton(page, 'Slab');
  await pressKeys(page, '3', '0', 'Next', '2', '0');
  await tapButton(page, 'Done');
}

export function getPlanSheet(page: Page): Locator {
  return page.getByRole('img', { name: /^Plan sheet of/ });
}

export function shareFile(
  page: Page,
  buttonName: string | RegExp,
): ReturnType<typeof waitForSharedFile> {
  return waitForSharedFile(page, () => tapButton(page, buttonName));
}

export function readPngSize(bytes: Buffer): { width: number; height: number } {
  return {
    width: bytes.readUInt32BE(PNG_WIDTH_OFFSET),
    height: bytes.readUInt32BE(PNG_HEIGHT_OFFSET),
  };
}
