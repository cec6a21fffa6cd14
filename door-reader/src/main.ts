import { READER_HEARTBEAT_INTERVAL_MS } from '@gym/contract/door';
import { pino } from 'pino';
import { z } from 'zod';
import { startPeripheral } from './adapters/blenoPeripheral.ts';
import { createPinctrlRelay } from './adapters/pinctrlRelay.ts';
import { configurationSchema } from './configuration.ts';
import { createDoorLock } from './doorLock.ts';
import { createDoorReader } from './doorReader.ts';
import { createServerClient } from './serverClient.ts';

const { data: configuration, error: configurationError } = configurationSchema.safeParse(process.env);
if (!configuration) {
  console.error(`Invalid environment variables:\n${z.prettifyError(configurationError)}`);
  process.exit(1);
}

const logger = pino();
const relay = createPinctrlRelay(configuration.RELAY_GPIO);
const serverClient = createServerClient({ apiUrl: configuration.API_URL, readerKey: configuration.READER_KEY });
const reader = createDoorReader({
  serverClient,
  doorLock: createDoorLock(relay, configuration.RELAY_PULSE_MS),
  onError: (error) => logger.error({ err: error }, 'Request failed; the door stays locked'),
});

// Importing bleno loads its native driver, which must not hide a configuration error.
const { default: bleno } = await import('@stoprocent/bleno');
await startPeripheral(bleno, reader);
logger.info('Advertising');

// The service unit restarts the program, which then waits for the adapter.
bleno.on('stateChange', (state) => {
  logger.fatal(`Bluetooth adapter state changed to ${state}`);
  process.exit(1);
});
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());
process.once('exit', () => relay.setEnergized(false));

function sendHeartbeat(): void {
  serverClient.sendHeartbeat().catch((error: unknown) => logger.warn({ err: error }, 'Heartbeat failed'));
}
sendHeartbeat();
setInterval(sendHeartbeat, READER_HEARTBEAT_INTERVAL_MS);
