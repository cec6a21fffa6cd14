import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { clock, dependencies, mediaDirectory } from './testServer.ts';

/**
 * Runs a further server process on the test database and media directory. It accepts the factories' access tokens, runs
 * no jobs, and its clock stands at the test clock's current time. `port` restarts a killed process at its address.
 * With the `paymentGatewayUrl` of `servePaymentGateway` it uses the test's gateway instead of its own.
 */
export async function spawnServerProcess({ port = 0, paymentGatewayUrl = undefined } = {}) {
  const options = { databaseUrl: dependencies.databaseUrl, mediaDirectory, time: clock.now(), port, paymentGatewayUrl };
  const childProcess = fork(path.join(import.meta.dirname, 'spawnedServerMain.ts'), [JSON.stringify(options)], {
    execArgv: [],
  });
  const exit = once(childProcess, 'exit');

  async function waitForReply() {
    const prematureExit = exit.then(([exitCode]) =>
      Promise.reject(new Error(`Server process exited with code ${exitCode}`)),
    );
    const [{ result }] = await Promise.race([once(childProcess, 'message'), prematureExit]);
    return result;
  }

  /** Runs one of the commands of spawnedServerMain.ts. Await each before sending the next. */
  function sendCommand(name, ...args) {
    childProcess.send({ name, args });
    return waitForReply();
  }

  const url = await waitForReply();
  return {
    url,
    port: Number(new URL(url).port),
    sendCommand,

    /** Ends the process at once, as a crash does. */
    async kill() {
      childProcess.kill('SIGKILL');
      await exit;
    },
  };
}
