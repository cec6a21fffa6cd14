import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

let childProcess;
let nextCommandId = 0;
const pendingCommands = new Map();

export async function startServerProcess() {
  childProcess = fork(path.join(__dirname, 'serverMain.ts'), { serialization: 'advanced', execArgv: [] });
  await new Promise((resolve, reject) => {
    childProcess.once('message', resolve);
    childProcess.once('exit', (exitCode) => reject(new Error(`Test server exited with code ${exitCode}`)));
  });

  childProcess.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCommands.get(id);
    pendingCommands.delete(id);
    if (error) {
      reject(Object.assign(new Error(error.message), { code: error.code }));
    } else {
      resolve(result);
    }
  });
}

export async function stopServerProcess() {
  if (childProcess.connected) {
    childProcess.disconnect();
    await once(childProcess, 'exit');
  }
}

function sendCommand(name, args) {
  return new Promise((resolve, reject) => {
    const id = nextCommandId++;
    pendingCommands.set(id, { resolve, reject });
    childProcess.send({ id, name, args }, (error) => error && reject(error));
  });
}

/** Calls any function exported from test/factories in the server's process: `await server.createMember()`. */
export const server = new Proxy(
  {},
  {
    get:
      (_target, name) =>
      (...args) =>
        sendCommand(name, args),
  },
);
