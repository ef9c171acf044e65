import { parseConfig } from './config.js';
import { createApp } from './createApp.js';
import { createLogger } from './createLogger.js';
import { createDependencies, systemClock } from './dependencies.js';
import { createProviders } from './providers/createProviders.js';
import { startServer } from './startServer.js';
import { waitForShutdownSignal } from './waitForShutdownSignal.js';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const providers = createProviders(config);
const dependencies = createDependencies({ config, logger, providers, clock: systemClock });

const server = await startServer(createApp(dependencies), dependencies);
logger.info({ host: config.host, port: server.port }, 'Server listening');

const signal = await waitForShutdownSignal();
logger.info({ signal }, 'Server stopping');
await server.stop();
