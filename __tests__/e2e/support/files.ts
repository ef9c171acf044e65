import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import {
  PICKER_FAULT_KEY,
  SHARE_RESULT_KEY,
  SHARED_TEXT_KEY,
} from '../../../dev/preview/storageKeys';
import type { ShareResult } from '../../../src/utils/platform/services';
import { setDevValue } from './account';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Runs `action` and returns the file that it shares. */
export async function waitForSharedFile(
  page: Page,
  action: () => Promise<unknown>,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Waits until a text has been shared, and returns the latest. */
export async function getSharedText(page: Page): Promise<string> {
  const readText = () => page.evaluate((key) => localStorage.getItem(key) ?? '', SHARED_TEXT_KEY);
  await expect.poll(readText).not.toBe('');
  return readText();
}

/** Sets the result of every later share. */
export async function setShareResult(page: Page, status: ShareResult['status']): Promise<void> {
  await setDevValue(page, SHARE_RESULT_KEY, status);
}

/** Sets the file that the next image or document picker returns, or the status of every later one. */
export async function setPickedFile(
  page: Page,
  file: PickedFile | 'cancelled' | 'denied' | 'failed',
): Promise<void> {
  const isFault = typeof file === 'string';
  if (!isFault) page.once('filechooser', (chooser) => chooser.setFiles(file));
  await setDevValue(page, PICKER_FAULT_KEY, isFault ? file : 'none');
}
