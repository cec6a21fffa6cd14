import { parseDoorReply, type DoorReply, type DoorRequest } from '@gym/contract/doorProtocol';
import type { BluetoothClient, ReaderConnection } from '../../../ports/BluetoothClient.ts';
import { runStep } from './runStep.ts';

// With the scan's 10 s, three connections fit in the token's 30 s.
const CONNECTION_DELAYS_MS = [0, 200, 400];
const CONNECTION_TIMEOUT_MS = 5000;
const REPLY_TIMEOUT_MS = 6000;

type ExchangeResult = { reply: DoorReply } | { failure: 'connectionFailed' | 'replyLost' };

async function exchangeMessages(connection: ReaderConnection, request: DoorRequest): Promise<DoorReply> {
  const notification = new Promise<string>((resolve, reject) => connection.subscribeToReply(resolve, reject));
  const [payload] = await Promise.all([notification, connection.writeRequest(JSON.stringify(request))]);

  // At the default MTU every denial is cut short, and only a read returns all of it.
  const reply = parseDoorReply(payload) ?? parseDoorReply(await connection.readReply());
  if (!reply) {
    throw new Error(`Reply starting with ${payload} is malformed`);
  }
  return reply;
}

async function connectAndExchange(
  bluetoothClient: BluetoothClient,
  readerId: string,
  request: DoorRequest,
  signal: AbortSignal,
): Promise<ExchangeResult> {
  const connectionController = new AbortController();
  let isConnected = false;
  try {
    const connection = await runStep(signal, CONNECTION_TIMEOUT_MS, () =>
      bluetoothClient.connect(readerId, connectionController.signal),
    );
    isConnected = true;
    return { reply: await runStep(signal, REPLY_TIMEOUT_MS, () => exchangeMessages(connection, request)) };
  } catch {
    return { failure: isConnected ? 'replyLost' : 'connectionFailed' };
  } finally {
    connectionController.abort();
  }
}

/** Retries a failed connection. It never repeats the write, which may have used the token and opened the door. */
export async function sendDoorRequest(
  bluetoothClient: BluetoothClient,
  readerId: string,
  request: DoorRequest,
  signal: AbortSignal,
): Promise<ExchangeResult> {
  for (const delayMs of CONNECTION_DELAYS_MS) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    const result = await connectAndExchange(bluetoothClient, readerId, request, signal);
    if ('reply' in result || result.failure === 'replyLost' || signal.aborted) {
      return result;
    }
  }
  return { failure: 'connectionFailed' };
}
