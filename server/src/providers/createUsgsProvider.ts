import { z } from 'zod';
import type { Config } from '../config.js';
import { seismicCategorySchema } from '../features/seismic/schemas.js';
import { fetchJson, PROVIDER_TIMEOUT_MS } from './fetchJson.js';
import type { SeismicProvider } from './providers.js';

const CLIENT_NAME = 'Quarteryard';
const PERMANENT_ERROR_PATTERN = /out of bounds/i;

/** USGS reports a failure with HTTP status 200 and a string in `response`. */
const replySchema = z.union([
  z.object({
    request: z.object({ status: z.literal('success') }),
    response: z.object({ data: z.object({ sdc: seismicCategorySchema.nullable() }) }),
  }),
  z.object({ request: z.object({ status: z.literal('error') }), response: z.string() }),
]);

export function createUsgsProvider(
  config: Pick<Config, 'usgsUrl'>,
  timeoutMs = PROVIDER_TIMEOUT_MS,
): SeismicProvider {
  return {
    async fetchCategory({ lat, lon }) {
      const body = await fetchJson({
        url: config.usgsUrl,
        query: {
          latitude: String(lat),
          longitude: String(lon),
          riskCategory: 'II',
          siteClass: 'Default',
          title: CLIENT_NAME,
        },
        headers: { 'User-Agent': CLIENT_NAME },
        timeoutMs,
      });
      const { response } = replySchema.parse(body);
      if (typeof response !== 'string') {
        return response.data.sdc;
      }
      if (PERMANENT_ERROR_PATTERN.test(response)) {
        return null;
      }
      throw new Error(`USGS reported an error: ${response}`);
    },
  };
}
