import type { Dependencies } from './dependencies.ts';
import type { Server } from './http/server.ts';
import { startJobWorkers } from './jobs/jobQueue.ts';

/** Starts the job workers and listens. On SIGINT or SIGTERM, running requests and jobs finish before the process exits. */
export async function runServer(
  server: Server,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<void> {
  const { jobQueue, database, logger } = dependencies;
  await startJobWorkers(dependencies);

  async function shutDown(signal: string): Promise<void> {
    logger.info({ signal }, 'Shutting down');
    await server.close();
    await jobQueue.stop({ graceful: true });
    await database.destroy();
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
  await server.listen(address);
}
