import { startApiServer } from './startApiServer';
import { startPreview } from './startPreview';

/** Playwright's global set-up. Workers inherit PREVIEW_URL and API_URL. Returns the teardown. */
export default async function startServers() {
  if (process.env.PREVIEW_URL !== undefined) {
    return undefined;
  }
  const apiServer = await startApiServer();
  const outputDirectory = `${process.env.E2E_OUTPUT_DIRECTORY}/preview`;
  const preview = await startPreview(outputDirectory, apiServer.url).catch(async (error) => {
    await apiServer.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;
  process.env.API_URL = apiServer.url;
  return async () => {
    await Promise.all([preview.stop(), apiServer.stop()]);
  };
}
