import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { titleBlockSchema } from './features/company/schemas/titleBlock.js';
import { jobConflictSchema } from './features/jobs/schemas/sync.js';
import type { Route } from './http/defineRoute.js';
import { describeRoute, SECURITY_SCHEME_NAME } from './http/describeRoute.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function createOpenApiDocument(routes: readonly Route[]): OpenApiDocument {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: SECURITY_SCHEME_NAME,
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    // Error details are untyped in ApiError, so no route refers to this schema.
    { type: 'schema', schema: jobConflictSchema },
    // Routes use only variants of this schema; the app's form validates with it.
    { type: 'schema', schema: titleBlockSchema },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quarteryard API', version: '1.0.0' },
  });
}
