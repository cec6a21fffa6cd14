import { onTestFinished } from 'vitest';
import { getAccessToken } from '../../../factories/api.ts';
import { servePaymentGateway } from '../../../remotePaymentGateway.ts';
import { spawnServerProcess } from '../../../spawnServerProcess.ts';
import { dependencies } from '../../../testServer.ts';

/** A server process on the test's database and gateway, until the test ends. */
export async function spawnSecondServer() {
  const paymentGateway = await servePaymentGateway(() => dependencies.paymentGateway);
  const serverProcess = await spawnServerProcess({ paymentGatewayUrl: paymentGateway.url });
  onTestFinished(async () => {
    await serverProcess.kill();
    paymentGateway.close();
  });

  /** Like `sendRequest` of the factories. Rejects if the process dies before it responds. */
  async function sendRequest(user, method, path, body) {
    const response = await fetch(serverProcess.url + path, {
      method,
      headers: { authorization: `Bearer ${await getAccessToken(user)}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  return { ...serverProcess, sendRequest };
}
