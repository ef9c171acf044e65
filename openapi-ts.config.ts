import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/utils/api/generated', entryFile: false },
  plugins: ['@hey-api/typescript', 'zod'],
});
