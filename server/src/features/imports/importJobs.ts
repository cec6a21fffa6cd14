import type { ImportOptions } from '@gym/contract/imports';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../database/database.ts';
import type { FeatureJobs, Job, PeriodicJob } from '../../jobs/job.ts';
import { importMembers } from './importMembers.ts';
import { readTable, type Table } from './readTable.ts';

const UPLOAD_RETENTION_HOURS = 24;

/** Null once the import is done or its upload has expired. */
export async function findUploadedTable(database: Database, importId: string): Promise<Table | null> {
  const upload = await database
    .selectFrom('memberImports')
    .select('content')
    .where('id', '=', importId)
    .executeTakeFirst();
  return upload?.content ? readTable(upload.content) : null;
}

export const runImportJob: Job<{ importId: string; actorId: string; options: ImportOptions }> = {
  name: 'run-member-import',
  async run({ database, clock }, { importId, actorId, options }) {
    const table = await findUploadedTable(database, importId);
    if (!table) {
      return;
    }

    // Outside the transaction, so that the app sees progress and failure.
    const statusUpdate = database.updateTable('memberImports').where('id', '=', importId).where('status', '<>', 'done');
    try {
      await database.transaction().execute(async (transaction) => {
        const { newMembers } = await importMembers(transaction, clock, {
          actorId,
          table,
          options,
          onProgress: (createdCount, totalCount) =>
            statusUpdate.set({ status: 'running', createdCount, totalCount }).execute(),
        });
        await transaction
          .updateTable('memberImports')
          .set({ status: 'done', content: null, createdCount: newMembers.length, totalCount: newMembers.length })
          .where('id', '=', importId)
          .where('status', '<>', 'done')
          .execute();
      });
    } catch (error) {
      await statusUpdate.set({ status: 'failed', createdCount: 0 }).execute();
      throw error;
    }
  },
};

const deleteExpiredUploadsJob: PeriodicJob = {
  name: 'delete-expired-import-uploads',
  cron: '17 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('memberImports')
      .where('createdAt', '<=', subHours(clock.now(), UPLOAD_RETENTION_HOURS))
      .execute();
  },
};

export const importJobs: FeatureJobs = { queued: [runImportJob], periodic: [deleteExpiredUploadsJob] };
