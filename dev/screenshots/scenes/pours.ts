import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import { seedRanch } from '../../../__tests__/e2e/support/pours';
import { createSlab } from '../../../__tests__/e2e/support/results';
import { getPourDetails } from '../../../src/utils/job/pours';

const PLANNED_POURS = [
  { name: 'Footings', date: '2027-10-06', mixNote: '3,000 psi' },
  { name: 'Stem wall', date: '2027-10-08' },
  { name: 'Garage and steps', date: '2027-10-14', mixNote: '4,000 psi, air' },
].map((details, index) => ({ ...getPourDetails([], index + 1), ...details }));
const PLAN = { pours: PLANNED_POURS, strengthNote: '3,500 psi' };
const LONG_NAME = 'Footings for the house, the garage, the porch and all six piers under the deck';

export async function showJobEditor(page: Page): Promise<void> {
  await seedRanch(page, 'JobEditor', PLAN);
}

export async function showPourList(page: Page): Promise<void> {
  await showJobEditor(page);
  await page.getByText('Garage and steps').scrollIntoViewIfNeeded();
}

export async function showUnfinishedEdit(page: Page): Promise<void> {
  await showJobEditor(page);
  await tapButton(page, /^Garage slab,/);
  await tapButton(page, /^Length,/);
  await pressKeys(page, '3', 'Back', 'Back');
}

export async function showMoveElement(page: Page): Promise<void> {
  await showJobEditor(page);
  await tapButton(page, 'More for Front steps');
}

export async function showResults(page: Page): Promise<void> {
  await seedRanch(page, 'Results', PLAN);
}

export async function showLongName(page: Page): Promise<void> {
  await seedRanch(page, 'Results', { pours: [{ ...getPourDetails([], 1), name: LONG_NAME }] });
}

export async function showSinglePour(page: Page): Promise<void> {
  const elements = [createSlab('Driveway', 30, 20), createSlab('Walk', 20, 4)];
  await seedRanch(page, 'Results', { elements });
}

export async function showDetails(page: Page): Promise<void> {
  await showResults(page);
  await tapButton(page, /^Edit Footings/);
}

export async function showInvalidWaste(page: Page): Promise<void> {
  await seedRanch(page, 'Results');
  await tapButton(page, /^Edit Pour 2/);
  await tapButton(page, /^Waste,/);
  await pressKeys(page, '4', '5');
}
