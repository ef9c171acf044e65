import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from '../src/createOpenApiDocument.js';
import { routes } from '../src/routes.js';

const outputUrl = new URL('../openapi.json', import.meta.url);

writeFileSync(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
