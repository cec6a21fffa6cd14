import { createDoorReader } from '@gym/door-reader/doorReader';
import type { ServerClient } from '@gym/door-reader/serverClient';

/** The demo gym registers a reader with this key. */
export const SIMULATED_READER_KEY = 'd00d'.repeat(16);

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTE_COUNT = 3;

interface SimulatedLink {
  subscribe(onNotification: (payload: string) => void): void;
  /** A write with response, which arrives whole at any MTU. Resolves once the reader has its reply. */
  write(payload: string): Promise<void>;
  /** A long read, which arrives whole at any MTU. */
  read(): string;
  disconnect(): void;
}

export interface SimulatedReader {
  connect(mtu?: number): SimulatedLink;
  getUnlockCount(): number;
  getConnectionCount(): number;
}

/** The reader program's own logic behind a radio that cuts each notification to the MTU. Payloads are ASCII. */
export function createSimulatedReader(serverClient: Pick<ServerClient, 'validateToken'>): SimulatedReader {
  const openHandles = new Set<number>();
  let lastHandle = 0;
  let unlockCount = 0;
  const reader = createDoorReader({
    serverClient,
    doorLock: { unlock: () => (unlockCount += 1) },
    // The phone shows the failure as the server_unreachable denial.
    onError() {},
  });

  return {
    connect(mtu = DEFAULT_MTU) {
      lastHandle += 1;
      const handle = lastHandle;
      openHandles.add(handle);
      return {
        subscribe: (onNotification) =>
          reader.subscribe(handle, (payload) => onNotification(payload.slice(0, mtu - ATT_HEADER_BYTE_COUNT))),
        write: (payload) => reader.write(handle, payload),
        read: () => reader.read(handle),
        disconnect() {
          openHandles.delete(handle);
          reader.disconnect(handle);
        },
      };
    },
    getUnlockCount: () => unlockCount,
    getConnectionCount: () => openHandles.size,
  };
}
