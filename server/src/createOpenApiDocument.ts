import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { jobSchema } from './features/jobs/schemas/job.js';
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
    // The app validates its stored jobs with this schema, whether or not a route refers to it.
    { type: 'schema', schema: jobSchema },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quarteryard API', version: '1.0.0' },
  });
}
