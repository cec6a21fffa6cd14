import { doorReplySchema, type DoorReply } from '@gym/contract/doorProtocol';

// Shorter than the phone's reply timeout, so that the member reads why the door stayed shut.
const REQUEST_TIMEOUT_MS = 4000;

/** Both methods reject on a network failure, a timeout, an error status or an unexpected body. */
export interface ServerClient {
  validateToken(token: string): Promise<DoorReply>;
  sendHeartbeat(): Promise<void>;
}

interface ServerClientOptions {
  apiUrl: string;
  readerKey: string;
  timeoutMs?: number;
}

export function createServerClient({
  apiUrl,
  readerKey,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ServerClientOptions): ServerClient {
  async function postJson(path: string, body: object): Promise<Response> {
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${readerKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    async validateToken(token) {
      const response = await postJson('/door/validations', { token });
      return doorReplySchema.parse(await response.json());
    },
    async sendHeartbeat() {
      await postJson('/door/heartbeats', {});
    },
  };
}
