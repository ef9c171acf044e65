import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { jobSchema } from '../src/features/jobs/schemas/job.js';
import { apiErrorSchema } from '../src/http/apiError.js';
const d = new OpenApiGeneratorV31([jobSchema, apiErrorSchema]).generateDocument({openapi:'3.1.0', info:{title:'Quarteryard API',version:'1.0.0'}});
writeFileSync('openapi.json', JSON.stringify(d,null,2)+'\n');
