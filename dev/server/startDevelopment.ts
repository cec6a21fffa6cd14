import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { systemClock } from '@gym/server/adapters/systemClock';
import { exitOnConfigurationError } from '@gym/server/configurationError';
import { createLogger } from '@gym/server/logger';
import { runServer } from '@gym/server/runServer';
import { PinoPretty } from 'pino-pretty';
import { buildDevelopmentServer } from './buildDevelopmentServer.ts';
import { confirmLateChargesAfterDelay } from './connectFakePayments.ts';
import { createFakeDependencies } from './createFakeDependencies.ts';
import { loadDemoGym } from './demo/loadDemoGym.ts';
import { addCurrentDemoShifts } from './demo/scheduleDemo.ts';
import { extendDemoSlots } from './demo/slotDemo.ts';
import { extendDemoTimetable } from './demo/timetableDemo.ts';
import {
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withMaintenanceClient,
} from './localDatabases.ts';
import { spawnExpo } from './spawnExpo.ts';

const DATABASE_NAME = 'gym_dev';
const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../.data/media');

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '3000' },
    'app-port': { type: 'string', default: '8081' },
  },
});

await withMaintenanceClient(process.env.DATABASE_URL, async (client) => {
  if (options.reset) {
    await dropDatabase(client, DATABASE_NAME);
    await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  }
  if (!(await hasDatabase(client, DATABASE_NAME))) {
    await createEmptyDatabase(client, DATABASE_NAME);
  }
}).catch(exitOnConfigurationError);

const logger = createLogger('info', PinoPretty({ ignore: 'pid,hostname', sync: true }));
const dependencies = await createFakeDependencies({
  databaseUrl: getDatabaseUrl(process.env.DATABASE_URL, DATABASE_NAME),
  logger,
  clock: systemClock,
  mediaDirectory: MEDIA_DIRECTORY,
});

const isEmpty = !(await dependencies.database.selectFrom('users').select('id').limit(1).executeTakeFirst());
if (isEmpty) {
  await loadDemoGym(dependencies);
} else {
  await extendDemoTimetable(dependencies);
  await extendDemoSlots(dependencies);
  await addCurrentDemoShifts(dependencies);
}

const previewOrigin = `http://localhost:${options['app-port']}`;
const server = await buildDevelopmentServer(
  { ...dependencies, logger: logger.child({}, { level: 'warn' }) },
  previewOrigin,
);
confirmLateChargesAfterDelay(dependencies.paymentGateway);
await runServer(server, dependencies, {
  host: options.phone ? '0.0.0.0' : 'localhost',
  port: Number(options['api-port']),
});

const expo = spawnExpo(
  'dev',
  ['start', '--dev-client', options.phone ? '--lan' : '--localhost', '--port', options['app-port']],
  { ...process.env, EXPO_PUBLIC_API_PORT: options['api-port'], EXPO_UNSTABLE_HEADLESS: options.phone ? '0' : '1' },
  'inherit',
);
process.once('SIGTERM', () => expo.kill());
expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));

console.log(`
Northline Gym (fictional) is running.
  Browser preview  ${previewOrigin}
  API              http://localhost:${options['api-port']}/openapi.json
  Phone            ${options.phone ? 'scan the QR code with a development build' : 'restart with `npm run dev -- --phone`'}
`);
