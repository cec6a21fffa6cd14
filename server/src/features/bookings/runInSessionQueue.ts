import { Mutex } from 'async-mutex';

const mutexesBySessionId = new Map<string, Mutex>();

/**
 * Runs one transaction per session at a time in this process. Correctness comes from the row lock; this keeps a burst
 * on one session from holding every pooled connection while it waits for that lock.
 */
export async function runInSessionQueue<Result>(
  sessionId: string,
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexesBySessionId.get(sessionId) ?? new Mutex();
  mutexesBySessionId.set(sessionId, mutex);
  try {
    return await mutex.runExclusive(runTransaction);
  } finally {
    if (!mutex.isLocked()) {
      mutexesBySessionId.delete(sessionId);
    }
  }
}
