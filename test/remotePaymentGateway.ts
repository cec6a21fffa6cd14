import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const METHOD_NAMES = ['createCharge', 'getChargeStatus', 'cancelCharge', 'refundCharge'];

/** Serves a fake gateway to other processes, so that they share its charges and the charges survive their crash. */
export async function servePaymentGateway(getPaymentGateway) {
  const httpServer = createServer(async (request, response) => {
    try {
      const { methodName, args } = await json(request);
      response.end(JSON.stringify({ result: await getPaymentGateway()[methodName](...args) }));
    } catch (error) {
      response.writeHead(502).end(error.message);
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, close: () => httpServer.close() };
}

/** The gateway's request methods, forwarded to the `url` of `servePaymentGateway`. */
export function createRemotePaymentMethods(url) {
  async function callMethod(methodName, args) {
    const response = await fetch(url, { method: 'POST', body: JSON.stringify({ methodName, args }) });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return (await response.json()).result;
  }
  return Object.fromEntries(METHOD_NAMES.map((methodName) => [methodName, (...args) => callMethod(methodName, args)]));
}
