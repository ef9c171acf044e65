import { expect, it } from 'vitest';
import { createOpenApiDocument } from '../src/createOpenApiDocument.js';
import { readDescriptionRoute } from '../src/features/ai/routes.js';
import { renameItemRoute } from './support/renameItemRoute.js';

const document = createOpenApiDocument([renameItemRoute]);
const operation = document.paths?.['/items/{id}']?.put;

it('describes the path and query parameters of a route', () => {
  expect(operation?.parameters).toMatchObject([
    { in: 'path', name: 'id' },
    { in: 'query', name: 'revision' },
  ]);
});

it('describes the request body of a route', () => {
  expect(operation?.requestBody).toMatchObject({
    content: { 'application/json': { schema: { required: ['name'] } } },
  });
});

it('describes both encodings of a route with a multipart body', () => {
  const { paths } = createOpenApiDocument([readDescriptionRoute]);

  expect(paths?.['/ai/read']?.post?.requestBody).toHaveProperty('content', {
    'application/json': { schema: { $ref: '#/components/schemas/TextReadRequest' } },
    'multipart/form-data': { schema: { $ref: '#/components/schemas/AudioReadRequest' } },
  });
});

it('describes a declared error with the ApiError component', () => {
  expect(operation?.responses?.['409']).toEqual({
    description: 'stale_revision: the item has changed.',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/ApiError' } } },
  });
});

it('describes the token and the errors of a paid route', () => {
  const { paths } = createOpenApiDocument([{ ...renameItemRoute, access: 'paid' }]);

  expect(paths?.['/items/{id}']?.put).toMatchObject({
    security: [{ sessionToken: [] }],
    responses: { 401: {}, 403: {} },
  });
});

it('keeps null out of a component that only some fields make nullable', () => {
  expect(document.components?.schemas?.BarSize).toEqual({
    type: 'string',
    enum: ['#3', '#4', '#5', '#6'],
  });
});

it('writes the text pattern without its flag', () => {
  expect(document.components?.schemas?.Name).toHaveProperty('pattern', '^[^\\0\\p{Surrogate}]*$');
});
