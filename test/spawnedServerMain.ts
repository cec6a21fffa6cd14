import { connectFakePayments } from '@gym/dev/server/connectFakePayments.ts';
import { createFakeDependencies } from '@gym/dev/server/createFakeDependencies.ts';
import { buildServer } from '@gym/server/buildServer';
import { createLogger } from '@gym/server/logger';

// The entry point of the process that spawnServerProcess starts.
const { databaseUrl, mediaDirectory, time, port } = JSON.parse(process.argv[2]);

const clock = { now: () => new Date(time) };
const logger = createLogger(process.env.TEST_LOG_LEVEL ?? 'silent');
const dependencies = await createFakeDependencies({ databaseUrl, logger, clock, mediaDirectory });
const server = await buildServer(dependencies);
connectFakePayments(server, dependencies.paymentGateway);

const commands = {
  getResidentBytes: () => process.memoryUsage.rss(),
  terminateSockets: () => server.websocketServer.clients.forEach((socket) => socket.terminate()),
};

process.on('message', ({ name, args }) => process.send({ result: commands[name](...args) }));
process.once('disconnect', () => process.exit());
process.send({ result: await server.listen({ host: '127.0.0.1', port }) });
