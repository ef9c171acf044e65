import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, preview } from 'vite';

/** Builds the browser preview into `outputDirectory` and serves it on a free port. It calls `apiUrl`. */
export async function startPreview(outputDirectory: string, apiUrl: string) {
  // A development build keeps React's warnings, which fail a test. Benchmarks set PREVIEW_MODE.
  const mode = process.env.PREVIEW_MODE ?? 'development';
  process.env.NODE_ENV = mode;
  process.env.VITE_API_URL = apiUrl;
  const config = {
    configFile: path.resolve(__dirname, '../../../dev/preview/vite.config.mts'),
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0],
    stop: async () => {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
