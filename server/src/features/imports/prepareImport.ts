import type { ColumnMapping, DateQuestion, ImportedMember, ImportOptions, RowError } from '@gym/contract/imports';
import type { Database } from '../../database/database.ts';
import { BadRequestError } from '../../http/errors.ts';
import { toComparisonKey } from './cellText.ts';
import { hasNameColumns, suggestMapping } from './headings.ts';
import { getImportablePlans, getImportedKeys, getNumberHolders, type ImportablePlan } from './importQueries.ts';
import { getMemberKeys, getNameKey } from './memberKeys.ts';
import { parseMembers, type MemberRow } from './parseMembers.ts';
import type { Table } from './readTable.ts';

export interface NewMember extends ImportedMember {
  plan: ImportablePlan | undefined;
  keyHashes: string[];
}

/** What importing a table would do. */
export interface PreparedImport {
  mapping: ColumnMapping;
  dateQuestions: DateQuestion[];
  /** Every member whose cells are valid, including those that exist or that `errors` holds back. */
  members: ImportedMember[];
  newMembers: NewMember[];
  existingCount: number;
  /** Accounts whose generated number belongs to a new member. */
  renumberedUserIds: string[];
  unknownPlanNames: string[];
  errors: RowError[];
}

type RowProblem = Omit<RowError, 'row'>;

function findPlanProblem({ planName, plan, endsOn }: NewMember, today: string): RowProblem | null {
  if (planName && !plan) {
    return {
      field: 'planName',
      message: `Plan "${planName}" does not exist. Add it under Plans and products, or correct the name.`,
    };
  }
  if (plan?.kind === 'membership' && !endsOn) {
    return { field: 'endsOn', message: `End date is missing for plan "${plan.name}".` };
  }
  if (!planName && endsOn && endsOn >= today) {
    return { field: 'planName', message: `Plan is missing for the end date ${endsOn}.` };
  }
  return null;
}

/** Finds the rows that repeat a member number or, having no number, a person. */
function findDuplicateRows(rows: (MemberRow & { keyHashes: string[] })[]): Map<number, RowProblem> {
  const problemsByRowNumber = new Map<number, RowProblem>();
  const rowNumbersByKey = new Map<string, number>();
  const numberedRowsFirst = rows.toSorted(
    (first, second) => Number(!first.member.memberNumber) - Number(!second.member.memberNumber),
  );
  for (const { rowNumber, member, keyHashes } of numberedRowsFirst) {
    const numberKeys = member.memberNumber ? [member.memberNumber.toLowerCase()] : [];
    const earlierRowNumber = (member.memberNumber ? numberKeys : keyHashes)
      .map((key) => rowNumbersByKey.get(key))
      .find(Boolean);
    if (!earlierRowNumber) {
      [...numberKeys, ...keyHashes].forEach((key) => rowNumbersByKey.set(key, rowNumber));
    } else if (member.memberNumber) {
      problemsByRowNumber.set(rowNumber, {
        field: 'memberNumber',
        message: `Member number "${member.memberNumber}" is also in row ${earlierRowNumber}.`,
      });
    } else {
      problemsByRowNumber.set(rowNumber, {
        field: null,
        message: `The same person is in row ${earlierRowNumber}. If they are two people, give each a member number.`,
      });
    }
  }
  return problemsByRowNumber;
}

/** A parent and a child with different numbers can share a name and a phone. Such a key identifies neither. */
function findSharedKeys(rows: { keyHashes: string[] }[]): Set<string> {
  const seenKeys = new Set<string>();
  const sharedKeys = new Set<string>();
  for (const keyHash of rows.flatMap((row) => row.keyHashes)) {
    (seenKeys.has(keyHash) ? sharedKeys : seenKeys).add(keyHash);
  }
  return sharedKeys;
}

/** Reads only. The preview, the dry run and the import itself all start here. */
export async function prepareImport(
  database: Database,
  table: Table,
  options: ImportOptions,
  today: string,
): Promise<PreparedImport> {
  const mapping = options.mapping ?? suggestMapping(table.headings);
  const { memberRows, errors, dateQuestions } = parseMembers(table, mapping, options.dateOrders, today);
  const rows = memberRows.map((row) => ({ ...row, keyHashes: getMemberKeys(row.member) }));
  const duplicateRows = findDuplicateRows(rows);
  const sharedKeys = findSharedKeys(rows.filter((row) => !duplicateRows.has(row.rowNumber)));

  const plans = await getImportablePlans(database);
  const importedKeys = await getImportedKeys(
    database,
    rows.flatMap((row) => row.keyHashes),
  );
  const numberHolders = await getNumberHolders(
    database,
    rows.flatMap((row) => row.member.memberNumber ?? []),
  );

  const members: ImportedMember[] = [];
  const newMembers: NewMember[] = [];
  const renumberedUserIds: string[] = [];
  const unknownPlanNames = new Set<string>();
  let existingCount = 0;

  for (const { rowNumber, member, keyHashes } of rows) {
    const plan = member.planName ? plans.get(toComparisonKey(member.planName)) : undefined;
    const holder = numberHolders.get(member.memberNumber ?? '');
    const planName = plan?.name ?? member.planName;
    const newMember = { ...member, planName, plan, keyHashes };
    const duplicateProblem = duplicateRows.get(rowNumber);
    const planProblem = findPlanProblem(newMember, today);
    members.push({ ...member, planName });

    if (duplicateProblem) {
      errors.push({ row: rowNumber, ...duplicateProblem });
    } else if (keyHashes.some((keyHash) => importedKeys.has(keyHash) && !sharedKeys.has(keyHash))) {
      existingCount += 1;
    } else if (holder?.isImported && getNameKey(holder) === getNameKey(member)) {
      existingCount += 1;
    } else if (holder?.isImported) {
      errors.push({
        row: rowNumber,
        field: 'memberNumber',
        message: `Member number "${member.memberNumber}" belongs to another member from an earlier import.`,
      });
    } else if (planProblem) {
      errors.push({ row: rowNumber, ...planProblem });
      if (member.planName && !plan) {
        unknownPlanNames.add(member.planName);
      }
    } else {
      newMembers.push(newMember);
      if (holder) {
        renumberedUserIds.push(holder.id);
      }
    }
  }

  errors.sort((first, second) => first.row - second.row);
  return {
    mapping,
    dateQuestions,
    members,
    newMembers,
    existingCount,
    renumberedUserIds,
    unknownPlanNames: [...unknownPlanNames],
    errors,
  };
}

export function assertNamesMapped(table: Table, mapping: ColumnMapping): void {
  if (!hasNameColumns(mapping)) {
    throw new BadRequestError(
      'import_names_unmapped',
      `No columns are mapped to firstName and lastName, or to fullName, among ${JSON.stringify(table.headings)}. Use the headings "First name" and "Last name", or map the columns.`,
    );
  }
}

export function assertDateOrdersChosen(dateQuestions: DateQuestion[], { dateOrders }: ImportOptions): void {
  const question = dateQuestions.find(({ field }) => !dateOrders?.[field]);
  if (question) {
    const { field, example, dayFirst, monthFirst } = question;
    throw new BadRequestError(
      'import_date_order_required',
      `${field} "${example}" can be ${dayFirst} or ${monthFirst}, and no date in its column settles it. Choose the date order dayFirst or monthFirst (--date-order on the command line).`,
    );
  }
}
