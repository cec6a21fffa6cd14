import type { ImportOptions, ImportPreview, MemberImport } from '@gym/contract/imports';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { hasNameColumns } from './headings.ts';
import { findUploadedTable, runImportJob } from './importJobs.ts';
import { assertDateOrdersChosen, assertNamesMapped, prepareImport, type PreparedImport } from './prepareImport.ts';
import { readTable, type Table } from './readTable.ts';

const PREVIEW_MEMBER_COUNT = 5;
const PREVIEW_ERROR_COUNT = 2000;
const PREVIEW_PLAN_COUNT = 10;
const PREVIEW_TEXT_LENGTH = 60;

export function getMemberImport(database: Database, importId: string): Promise<MemberImport> {
  return database
    .selectFrom('memberImports')
    .select(['id', 'status', 'totalCount', 'createdCount'])
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => new NotFoundError('import', importId));
}

/** Refuses a file that cannot be read, and stores any other until the owner starts the import. */
export async function storeUpload(
  { database, clock }: Dependencies,
  importId: string,
  content: Buffer,
): Promise<MemberImport> {
  await readTable(content);
  await database
    .insertInto('memberImports')
    .values({ id: importId, content, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getMemberImport(database, importId);
}

async function prepareUpload(
  { database, clock }: Dependencies,
  importId: string,
  options: ImportOptions,
): Promise<PreparedImport & { table: Table }> {
  const table = await findUploadedTable(database, importId);
  if (!table) {
    throw new NotFoundError('import file', importId);
  }
  const { today } = await getGymContext(database, clock);
  return { table, ...(await prepareImport(database, table, options, today)) };
}

function truncateText(text: string): string {
  return text.slice(0, PREVIEW_TEXT_LENGTH).toWellFormed();
}

export async function previewImport(
  dependencies: Dependencies,
  importId: string,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { table, mapping, newMembers, existingCount, ...prepared } = await prepareUpload(
    dependencies,
    importId,
    options,
  );
  return {
    columns: table.headings.map((heading, index) => ({
      heading: truncateText(heading),
      example: truncateText(table.rows.find((row) => row.cells[index])?.cells[index] ?? ''),
    })),
    mapping,
    hasNameColumns: hasNameColumns(mapping),
    dateQuestions: prepared.dateQuestions,
    newCount: newMembers.length,
    existingCount,
    rejectedCount: table.rows.length - newMembers.length - existingCount,
    renumberedCount: prepared.renumberedUserIds.length,
    unknownPlanNames: prepared.unknownPlanNames.slice(0, PREVIEW_PLAN_COUNT),
    sampleMembers: newMembers.slice(0, PREVIEW_MEMBER_COUNT),
    errors: prepared.errors.slice(0, PREVIEW_ERROR_COUNT),
  };
}

/** Hands the import to a job, since a long one outlasts a request. Repeating the call changes nothing. */
export async function startImport(
  dependencies: Dependencies,
  actorId: string,
  importId: string,
  options: ImportOptions,
): Promise<MemberImport> {
  const { database } = dependencies;
  const memberImport = await getMemberImport(database, importId);
  if (memberImport.status === 'running' || memberImport.status === 'done') {
    return memberImport;
  }

  const { table, mapping, dateQuestions, newMembers } = await prepareUpload(dependencies, importId, options);
  assertNamesMapped(table, mapping);
  assertDateOrdersChosen(dateQuestions, options);

  await database.transaction().execute(async (transaction) => {
    const startedImport = await transaction
      .updateTable('memberImports')
      .set({ status: 'running', totalCount: newMembers.length, createdCount: 0 })
      .where('id', '=', importId)
      .where('status', 'in', ['uploaded', 'failed'])
      .returning('id')
      .executeTakeFirst();
    if (startedImport) {
      await enqueueJobs(dependencies, transaction, runImportJob, [{ importId, actorId, options }]);
    }
  });
  return getMemberImport(database, importId);
}
