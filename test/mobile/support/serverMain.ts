import { readdir } from 'node:fs/promises';
import path from 'node:path';
import * as testServer from '../../testServer.ts';

const FACTORY_DIRECTORY = path.join(import.meta.dirname, '../../factories');

const commands = {
  startTestServer: testServer.startTestServer,
  stopTestServer: testServer.stopTestServer,
  getServerUrl: () => testServer.serverUrl,
};
for (const fileName of await readdir(FACTORY_DIRECTORY)) {
  Object.assign(commands, await import(path.join(FACTORY_DIRECTORY, fileName)));
}

await testServer.openTestDatabase();

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await commands[name](...args) });
  } catch (error) {
    process.send({ id, error: { message: `server.${name}: ${error.stack}`, code: error.code } });
  }
});
process.once('disconnect', async () => {
  await testServer.closeTestDatabase();
  process.exit();
});
process.send('ready');
