import { readFile, stat } from 'node:fs/promises';
import {
  dateOrderSchema,
  importFieldSchema,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  type ColumnMapping,
  type DateOrder,
  type ImportOptions,
} from '@gym/contract/imports';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { getGymContext } from '../features/gym/gymQueries.ts';
import { suggestMapping } from '../features/imports/headings.ts';
import { importMembers } from '../features/imports/importMembers.ts';
import { assertNamesMapped, prepareImport, type PreparedImport } from '../features/imports/prepareImport.ts';
import { createFileSizeError, readTable, type Table } from '../features/imports/readTable.ts';
import { BadRequestError } from '../http/errors.ts';
import type { AdminDependencies, WithDependencies } from './adminDependencies.ts';

interface CommandOptions {
  dryRun?: boolean;
  json?: boolean;
  dateOrder?: DateOrder;
  column?: ColumnMapping;
}

function parseColumnOption(text: string, mapping: ColumnMapping = {}): ColumnMapping {
  const [fieldName, columnText] = text.split('=');
  const field = importFieldSchema.safeParse(fieldName).data;
  const columnNumber = Number(columnText);
  if (!field || !Number.isInteger(columnNumber) || columnNumber < 1 || columnNumber > MAX_IMPORT_COLUMNS) {
    throw new InvalidArgumentError(
      `Expected FIELD=NUMBER, with a column number from 1 and one of ${importFieldSchema.options.join(', ')}.`,
    );
  }
  return { ...mapping, [field]: columnNumber - 1 };
}

async function readTableFile(filePath: string): Promise<Table> {
  function throwReadError(error: Error): never {
    throw new BadRequestError('import_unreadable', `Cannot read ${filePath}: ${error.message}`);
  }

  const { size } = await stat(filePath).catch(throwReadError);
  if (size > MAX_IMPORT_BYTES) {
    throw createFileSizeError();
  }
  return readTable(await readFile(filePath).catch(throwReadError));
}

function printProgress(createdCount: number, totalCount: number): void {
  console.error(`Importing: ${createdCount} of ${totalCount}`);
}

async function runImport(
  { database, clock }: AdminDependencies,
  table: Table,
  options: ImportOptions,
  isDryRun: boolean,
): Promise<PreparedImport> {
  if (isDryRun) {
    return prepareImport(database, table, options, (await getGymContext(database, clock)).today);
  }
  return database
    .transaction()
    .execute((transaction) =>
      importMembers(transaction, clock, { actorId: null, table, options, onProgress: printProgress }),
    );
}

function printSummary(table: Table, result: PreparedImport, isDryRun: boolean): void {
  const mappedIndexes = Object.values(result.mapping);
  const ignoredHeadings = table.headings.filter((heading, index) => heading && !mappedIndexes.includes(index));
  for (const { row, message } of result.errors) {
    console.log(`Row ${row}: ${message}`);
  }
  if (ignoredHeadings.length > 0) {
    console.log(`Ignored columns (map one with --column): ${ignoredHeadings.join(', ')}`);
  }
  console.log(`${isDryRun ? 'Members to add' : 'Members added'}: ${result.newMembers.length}`);
  console.log(`Already imported: ${result.existingCount}`);
  console.log(`Rows with errors: ${new Set(result.errors.map((error) => error.row)).size}`);
  console.log(`Accounts that get a new member number: ${result.renumberedUserIds.length}`);
}

export function registerImportCommand(program: Command, withDependencies: WithDependencies): void {
  program
    .command('import-members')
    .description('import members from a UTF-8 CSV file or an .xlsx workbook')
    .argument('<file>')
    .option('--dry-run', 'check the file and write nothing')
    .option('--json', 'print { members, errors }')
    .addOption(
      new Option('--date-order <order>', 'for columns whose dates do not show it').choices(dateOrderSchema.options),
    )
    .option('--column <field=number>', 'read a field from this column, counted from 1; repeatable', parseColumnOption)
    .action(async (filePath: string, { dryRun = false, json, dateOrder, column }: CommandOptions) => {
      const table = await readTableFile(filePath);
      const mapping = { ...suggestMapping(table.headings), ...column };
      assertNamesMapped(table, mapping);
      const options = { mapping, dateOrders: dateOrder && { birthDate: dateOrder, endsOn: dateOrder } };

      await withDependencies(async (dependencies) => {
        const result = await runImport(dependencies, table, options, dryRun);
        if (json) {
          console.log(JSON.stringify({ members: result.members, errors: result.errors }, null, 2));
        } else {
          printSummary(table, result, dryRun);
        }
      });
    });
}
