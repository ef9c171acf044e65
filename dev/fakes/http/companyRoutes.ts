import type { Logo, PriceItem, SavedTitleBlock } from '../../../src/utils/api/generated/types.gen';
import { zSavePriceBookBody, zSaveTitleBlockBody } from '../../../src/utils/api/generated/zod.gen';
import { createErrorReply, type FakeReply, NO_CONTENT } from './fakeReply';

/** The file signatures, as the start of a base64 text. */
const PNG_PREFIX = 'iVBOR';
const JPEG_PREFIX = '/9j/';

/** One user's price book, title block and logo in the HTTP fake. */
export class FakeCompany {
  private readonly itemsById = new Map<string, PriceItem>();
  private readonly mutationIds = new Set<string>();
  private fields = { company: '', licenseNumber: '', drawnBy: '' };
  private logo: Logo | null = null;
  private logoCount = 0;

  /** Returns null if `route` is not one of these resources. */
  routeRequest(route: string, parameters: Record<string, unknown>): FakeReply | null {
    switch (route) {
      case 'GET /pricebook':
        return this.getPriceBook();
      case 'PUT /pricebook':
        return this.savePriceBook(parameters);
      case 'GET /titleblock':
        return this.getTitleBlock();
      case 'PUT /titleblock':
        return this.saveTitleBlock(parameters);
      case 'GET /media/logo':
        return this.logo ? { status: 200, data: this.logo } : createErrorReply(404, 'not_found');
      case 'POST /media/logo':
        return this.saveLogo(String(parameters.base64));
      case 'DELETE /media/logo':
        this.logo = null;
        return NO_CONTENT;
      default:
        return null;
    }
  }

  private getPriceBook(): FakeReply {
    return { status: 200, data: { items: [...this.itemsById.values()] } };
  }

  private savePriceBook(parameters: unknown): FakeReply {
    const { data } = zSavePriceBookBody.safeParse(parameters);
    if (!data) return createErrorReply(400, 'invalid_request');
    if (!this.mutationIds.has(data.mutationId)) {
      this.mutationIds.add(data.mutationId);
      for (const item of data.changedItems) this.itemsById.set(item.id, item);
      for (const id of data.deletedIds) this.itemsById.delete(id);
    }
    return this.getPriceBook();
  }

  private getTitleBlock(): FakeReply {
    const data: SavedTitleBlock = { ...this.fields, logoVersion: this.logo?.logoVersion ?? null };
    return { status: 200, data };
  }

  private saveTitleBlock(parameters: unknown): FakeReply {
    const { data } = zSaveTitleBlockBody.safeParse(parameters);
    if (!data) return createErrorReply(400, 'invalid_request');
    if (!this.mutationIds.has(data.mutationId)) {
      this.mutationIds.add(data.mutationId);
      this.fields = { ...this.fields, ...data.changes };
    }
    return this.getTitleBlock();
  }

  private saveLogo(base64: string): FakeReply {
    const isPng = base64.startsWith(PNG_PREFIX);
    if (!isPng && !base64.startsWith(JPEG_PREFIX)) return createErrorReply(422, 'invalid_image');
    this.logoCount += 1;
    const mimeType = isPng ? 'image/png' : 'image/jpeg';
    this.logo = { logoVersion: String(this.logoCount), mimeType, base64 };
    return { status: 200, data: this.logo };
  }
}
