import { connectFakePayments } from '@gym/dev/server/connectFakePayments.ts';
import { createFakeDependencies } from '@gym/dev/server/createFakeDependencies.ts';
import { buildServer } from '@gym/server/buildServer';
import { createLogger } from '@gym/server/logger';
import { createRemotePaymentMethods } from './remotePaymentGateway.ts';

// The entry point of the process that spawnServerProcess starts.
const { databaseUrl, mediaDirectory, time, port, paymentGatewayUrl } = JSON.parse(process.argv[2]);

let currentTime = time;
const clock = { now: () => new Date(currentTime) };
const logger = createLogger(process.env.TEST_LOG_LEVEL ?? 'silent');
const dependencies = await createFakeDependencies({ databaseUrl, logger, clock, mediaDirectory });
if (paymentGatewayUrl) {
  Object.assign(dependencies.paymentGateway, createRemotePaymentMethods(paymentGatewayUrl));
}
const server = await buildServer(dependencies);
connectFakePayments(server, dependencies.paymentGateway);

const commands = {
  getResidentBytes: () => process.memoryUsage.rss(),
  setTime: (nextTime) => (currentTime = nextTime),
  terminateSockets: () => server.websocketServer.clients.forEach((socket) => socket.terminate()),
};

process.on('message', ({ name, args }) => process.send({ result: commands[name](...args) }));
process.once('disconnect', () => process.exit());
process.send({ result: await server.listen({ host: '127.0.0.1', port }) });
