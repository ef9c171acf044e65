import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/createLogger.js';
import { createDependencies, systemClock } from '../src/dependencies.js';
import { createGoogleTokenVerifier } from '../src/providers/createGoogleTokenVerifier.js';
import { createOpenAiReader } from '../src/providers/createOpenAiReader.js';
import { createOpenMeteoProvider } from '../src/providers/createOpenMeteoProvider.js';
import { createUsgsProvider } from '../src/providers/createUsgsProvider.js';
import { startServer } from '../src/startServer.js';
import { waitForShutdownSignal } from '../src/waitForShutdownSignal.js';
import { createDatabaseIfMissing } from './createDatabaseIfMissing.js';
import { createDevApp } from './createDevApp.js';
import { createFakeProviders } from './createFakeProviders.js';
import { describeDatabaseFailure } from './databaseUrl.js';
import { DEV_ENVIRONMENT } from './devEnvironment.js';

const config = parseConfig({ ...DEV_ENVIRONMENT, ...process.env });

try {
  await createDatabaseIfMissing(config.databaseUrl);
} catch (error) {
  console.error(describeDatabaseFailure(config.databaseUrl, error));
  process.exit(1);
}

const providers = createFakeProviders(systemClock);
if (process.env.GOOGLE_CLIENT_IDS) {
  providers.googleTokenVerifier = createGoogleTokenVerifier(config);
}
if (process.env.OPEN_METEO_API_KEY) {
  providers.weatherProvider = createOpenMeteoProvider(config);
}
if (process.env.USGS_URL) {
  providers.seismicProvider = createUsgsProvider(config);
}
if (config.openAiApiKey) {
  providers.descriptionReader = createOpenAiReader({
    ...config,
    openAiApiKey: config.openAiApiKey,
  });
}
const logger = createLogger(config.logLevel);
const dependencies = createDependencies({ config, logger, providers, clock: systemClock });

const server = await startServer(createDevApp(dependencies), dependencies);
console.log(`API server: http://${config.host}:${server.port}`);

await waitForShutdownSignal();
await server.stop();
