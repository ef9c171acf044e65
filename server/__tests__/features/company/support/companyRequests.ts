import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Agent, Test } from 'supertest';
import type { PriceItem } from '../../../../src/features/company/schemas/priceBook.js';
import { createTestApp } from '../../../support/createTestApp.js';
import { signIn } from '../../../support/signIn.js';

/** Returns an app on its own database, and a client for owner@example.com in a trial. */
export async function setUpCompanyTest() {
  const testApp = await createTestApp();
  const { client } = await signIn(testApp.app, 'owner@example.com', 'trial');
  return { ...testApp, client };
}

export function createPriceItem(overrides: Partial<PriceItem> = {}): PriceItem {
  return {
    id: randomUUID(),
    material: 'concrete_yd',
    label: '3,000 psi',
    unit: 'yd³',
    price: '165.50',
    ...overrides,
  };
}

/** A solid image with 50% opacity. */
export function createImage(widthPx = 40, heightPx = 20): Sharp {
  const background = { r: 200, g: 80, b: 0, alpha: 0.5 };
  return sharp({ create: { width: widthPx, height: heightPx, channels: 4, background } });
}

export function savePriceBook(
  client: Agent,
  body: { mutationId?: string; changedItems?: object[]; deletedIds?: string[] },
): Test {
  return client
    .put('/pricebook')
    .send({ mutationId: randomUUID(), changedItems: [], deletedIds: [], ...body });
}

export function saveTitleBlock(client: Agent, changes: object, mutationId = randomUUID()): Test {
  return client.put('/titleblock').send({ mutationId, changes });
}

export function saveLogo(client: Agent, file: Buffer): Test {
  return client.post('/media/logo').send({ base64: file.toString('base64') });
}
