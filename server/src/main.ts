import { parseConfig } from './config.js';
import { createLogger } from './createLogger.js';
import { startServer } from './startServer.js';
import { waitForShutdownSignal } from './waitForShutdownSignal.js';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);

const server = await startServer(config, logger);
logger.info({ host: config.host, port: server.port }, 'Server listening');

const signal = await waitForShutdownSignal();
logger.info({ signal }, 'Server stopping');
await server.stop();
