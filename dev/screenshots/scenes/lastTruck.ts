import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';

export async function showEmpty(page: Page): Promise<void> {
  await tapButton(page, 'Last truck');
}

export async function showOrder(page: Page): Promise<void> {
  await showEmpty(page);
  await pressKeys(page, '1', '4', 'Next', '9', 'Next', '5');
}

export async function showInvalidDepth(page: Page): Promise<void> {
  await showOrder(page);
  await pressKeys(page, '00');
}

export async function showSmallPhone(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 667 });
  await showOrder(page);
}
