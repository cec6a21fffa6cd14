import { z } from 'zod';
import { gymDateSchema, idSchema } from './common.ts';

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_COLUMNS = 500;

export const importFieldSchema = z.enum([
  'memberNumber',
  'firstName',
  'lastName',
  'secondLastName',
  'fullName',
  'email',
  'phone',
  'birthDate',
  'planName',
  'endsOn',
  'creditCount',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const IMPORT_FIELD_TITLES: Record<ImportField, string> = {
  memberNumber: 'Member number',
  firstName: 'First name',
  lastName: 'Last name',
  secondLastName: 'Second last name',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone',
  birthDate: 'Date of birth',
  planName: 'Plan',
  endsOn: 'End date',
  creditCount: 'Credits',
};

const dateFieldSchema = importFieldSchema.extract(['birthDate', 'endsOn']);
export type DateField = z.infer<typeof dateFieldSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The zero-based column index of each field that the file has. */
const columnMappingSchema = z.partialRecord(importFieldSchema, z.int().min(0).max(MAX_IMPORT_COLUMNS));
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const importOptionsSchema = z.object({
  /** Replaces the mapping that the headings suggest. */
  mapping: columnMappingSchema.optional(),
  /** For columns whose dates do not show whether the day or the month comes first. */
  dateOrders: z.partialRecord(dateFieldSchema, dateOrderSchema).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importedMemberSchema = z.object({
  memberNumber: z.string().nullable(),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: gymDateSchema.nullable(),
  planName: z.string().nullable(),
  endsOn: gymDateSchema.nullable(),
  creditCount: z.int(),
});
export type ImportedMember = z.infer<typeof importedMemberSchema>;

/** `row` is the one-based row number that a spreadsheet shows. `message` is shown to the owner. */
const rowErrorSchema = z.object({ row: z.int(), field: importFieldSchema.nullable(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

/** A column whose dates can be read in two ways, with one such date and both readings. */
const dateQuestionSchema = z.object({
  field: dateFieldSchema,
  example: z.string(),
  dayFirst: gymDateSchema,
  monthFirst: gymDateSchema,
});
export type DateQuestion = z.infer<typeof dateQuestionSchema>;

const importColumnSchema = z.object({ heading: z.string(), example: z.string() });
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importPreviewSchema = z.object({
  columns: z.array(importColumnSchema),
  mapping: columnMappingSchema,
  hasNameColumns: z.boolean(),
  /** Includes the questions that the options answer. */
  dateQuestions: z.array(dateQuestionSchema),
  newCount: z.int(),
  existingCount: z.int(),
  rejectedCount: z.int(),
  /** Accounts that get a new number because an imported member has theirs. */
  renumberedCount: z.int(),
  unknownPlanNames: z.array(z.string()),
  sampleMembers: z.array(importedMemberSchema),
  errors: z.array(rowErrorSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const memberImportSchema = z.object({
  id: idSchema,
  status: z.enum(['uploaded', 'running', 'done', 'failed']),
  totalCount: z.int(),
  createdCount: z.int(),
});
export type MemberImport = z.infer<typeof memberImportSchema>;
