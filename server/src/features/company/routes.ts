import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.js';
import { encodeLogo } from './encodeLogo.js';
import { deleteLogo, readLogo, saveLogo } from './logoQueries.js';
import { readPriceBook, savePriceBook } from './priceBookQueries.js';
import { logoSchema, saveLogoBodySchema } from './schemas/logo.js';
import { priceBookSchema, savePriceBookBodySchema } from './schemas/priceBook.js';
import { savedTitleBlockSchema, saveTitleBlockBodySchema } from './schemas/titleBlock.js';
import { readTitleBlock, saveTitleBlock } from './titleBlockQueries.js';

const getPriceBookRoute = defineRoute({
  operationId: 'getPriceBook',
  method: 'get',
  path: '/pricebook',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The price book.', schema: priceBookSchema },
  errors: {},
  handleRequest: ({ user }, { database }) => readPriceBook(database, user.id),
});

const savePriceBookRoute = defineRoute({
  operationId: 'savePriceBook',
  method: 'put',
  path: '/pricebook',
  access: 'paid',
  request: { body: savePriceBookBodySchema },
  response: { status: 200, description: 'The current price book.', schema: priceBookSchema },
  errors: { 422: 'price_book_full: the result would exceed details.maxItemCount items.' },
  async handleRequest({ body, user }, { database }) {
    await savePriceBook(database, user.id, body);
    return readPriceBook(database, user.id);
  },
});

const getTitleBlockRoute = defineRoute({
  operationId: 'getTitleBlock',
  method: 'get',
  path: '/titleblock',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The title block.', schema: savedTitleBlockSchema },
  errors: {},
  handleRequest: ({ user }, { database }) => readTitleBlock(database, user.id),
});

const saveTitleBlockRoute = defineRoute({
  operationId: 'saveTitleBlock',
  method: 'put',
  path: '/titleblock',
  access: 'paid',
  request: { body: saveTitleBlockBodySchema },
  response: { status: 200, description: 'The current title block.', schema: savedTitleBlockSchema },
  errors: {},
  async handleRequest({ body, user }, { database }) {
    await saveTitleBlock(database, user.id, body);
    return readTitleBlock(database, user.id);
  },
});

const getLogoRoute = defineRoute({
  operationId: 'getLogo',
  method: 'get',
  path: '/media/logo',
  access: 'user',
  request: {},
  response: { status: 200, description: 'The logo.', schema: logoSchema },
  errors: { 404: 'not_found: the user has no logo.' },
  handleRequest: ({ user }, { database }) => readLogo(database, user.id),
});

const saveLogoRoute = defineRoute({
  operationId: 'saveLogo',
  method: 'post',
  path: '/media/logo',
  access: 'paid',
  request: { body: saveLogoBodySchema },
  response: { status: 200, description: 'The logo as re-encoded and stored.', schema: logoSchema },
  errors: {
    422: 'invalid_image: the file is not a JPEG or PNG, is corrupt or has too many pixels.',
  },
  async handleRequest({ body, user }, { database }) {
    const logo = await encodeLogo(Buffer.from(body.base64, 'base64'));
    await saveLogo(database, user.id, logo);
    return logo;
  },
});

const deleteLogoRoute = defineRoute({
  operationId: 'deleteLogo',
  method: 'delete',
  path: '/media/logo',
  access: 'paid',
  request: {},
  response: { status: 204, description: 'The user has no logo now.', schema: z.void() },
  errors: {},
  handleRequest: ({ user }, { database }) => deleteLogo(database, user.id),
});

export const companyRoutes: readonly Route[] = [
  getPriceBookRoute,
  savePriceBookRoute,
  getTitleBlockRoute,
  saveTitleBlockRoute,
  getLogoRoute,
  saveLogoRoute,
  deleteLogoRoute,
];
