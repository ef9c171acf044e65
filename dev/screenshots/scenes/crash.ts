import type { Page } from '@playwright/test';
import { crashPourScreen } from '../../../__tests__/e2e/support/crash';

export async function showCrashedScreen(page: Page): Promise<void> {
  await crashPourScreen(page);
}
