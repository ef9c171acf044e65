import { startPreview } from './startPreview';

/** Playwright's global set-up. Workers inherit PREVIEW_URL. Returns the teardown. */
export default async function startServers() {
  if (process.env.PREVIEW_URL !== undefined) {
    return undefined;
  }
  const preview = await startPreview(`${process.env.E2E_OUTPUT_DIRECTORY}/preview`);
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
