import type { Page } from '@playwright/test';
import { tapButton } from '../../../__tests__/e2e/support/actions';
import { getFigure, seedResults } from '../../../__tests__/e2e/support/results';
import { getCaseJob } from '../../../__tests__/fixtures/caseJobs';

async function seedRanch(page: Page): Promise<void> {
  await seedResults(page, { elements: getCaseJob('Alder St. ranch').elements });
}

async function scrollToFigure(page: Page, label: string): Promise<void> {
  await seedRanch(page);
  await getFigure(page, label).evaluate((element) => element.scrollIntoView());
}

export async function showElements(page: Page): Promise<void> {
  await scrollToFigure(page, 'House foundation');
}

export async function showFoundation(page: Page): Promise<void> {
  await scrollToFigure(page, 'Perimeter');
}

export async function showStepsAndPiers(page: Page): Promise<void> {
  await scrollToFigure(page, 'Verticals');
}

export async function showElementYards(page: Page): Promise<void> {
  await seedRanch(page);
  await tapButton(page, /^House foundation:/);
}

export async function showUprights(page: Page): Promise<void> {
  await seedRanch(page);
  await tapButton(page, /^Uprights:/);
}

export async function showRebar(page: Page): Promise<void> {
  await seedRanch(page);
  await tapButton(page, /^#4 rebar/);
}

export async function showCutList(page: Page): Promise<void> {
  await seedRanch(page);
  await tapButton(page, 'See the cuts for #3 rebar');
}
