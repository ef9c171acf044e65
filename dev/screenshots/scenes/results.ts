import type { Page } from '@playwright/test';
import { pressKeys, tapButton } from '../../../__tests__/e2e/support/actions';
import { createSlab, seedResults } from '../../../__tests__/e2e/support/results';

const DRIVEWAY = createSlab('Driveway', 30, 20, {
  barSize: '#4',
  barSpacingXIn: 12,
  barSpacingYIn: 12,
});
const GARAGE = createSlab('Garage', 24, 24, {
  barSize: '#5',
  thickEdges: [0, 1, 2, 3].map((edgeIndex) => ({ edgeIndex, widthIn: 12, depthIn: 12 })),
  boltSpacingIn: 96,
  gravelDepthIn: 4,
  hasVaporBarrier: true,
});
const PATIO = createSlab('Patio', 24, 18, {
  shape: 'lShape',
  outline: [
    { x: 0, y: 0 },
    { x: 24, y: 0 },
    { x: 24, y: 10 },
    { x: 14, y: 10 },
    { x: 14, y: 18 },
    { x: 0, y: 18 },
  ],
  hasWireMesh: true,
});

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export async function showOrder(page: Page): Promise<void> {
  await seedResults(page, { elements: [DRIVEWAY] });
}

export async function showShortLoad(page: Page): Promise<void> {
  await seedResults(page, { elements: [createSlab('Shop floor', 38, 24)] });
}

export async function showEvenSplit(page: Page): Promise<void> {
  await showShortLoad(page);
  await tapButton(page, /^Split evenly/);
}

export async function showBags(page: Page): Promise<void> {
  await seedResults(page, { elements: [createSlab('Shed pad', 8, 6)] });
}

export async function showElementsWithAdvice(page: Page): Promise<void> {
  await seedResults(page, { elements: [DRIVEWAY, GARAGE, PATIO] });
}

export async function showMaterials(page: Page): Promise<void> {
  await showElementsWithAdvice(page);
  await scrollToText(page, '#5 rebar');
}

export async function showLayout(page: Page): Promise<void> {
  await seedResults(page, { elements: [PATIO] });
  await scrollToText(page, 'Estimate only');
}

export async function showLargeJobWithLongNames(page: Page): Promise<void> {
  const name = 'Distribution center loading apron and truck court, north side, phase two of four';
  await seedResults(page, {
    name,
    elements: [createSlab(name, 400, 250, { thicknessIn: 8, barSize: '#5' })],
  });
}

export async function showUnfinished(page: Page): Promise<void> {
  await showOrder(page);
  await tapButton(page, 'Change size');
  await tapButton(page, /^Length,/);
  await pressKeys(page, '4');
  await tapButton(page, 'Back');
}

export async function showMetric(page: Page): Promise<void> {
  await seedResults(page, { elements: [DRIVEWAY] });
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: /Metric/ }).tap();
  await page.getByRole('tab', { name: 'Jobs' }).tap();
  await tapButton(page, /^Alder St/);
  await tapButton(page, 'Results');
}

export async function showEmpty(page: Page): Promise<void> {
  await seedResults(page, { elements: [] });
}
