import { type } from 'arktype';
import { uuidSchema } from '../primitives';
import { countSchema } from './fields';
import { memberSummarySchema } from './members';

export const MAX_ROSTER_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROSTER_ROWS = 20_000;

/** The bytes of a CSV or xlsx file. */
export const rosterFileSchema = type({ fileBase64: type(/^[A-Za-z\d+/]*={0,2}$/).describe('Base64 text') });

export const rosterImportInputSchema = rosterFileSchema.merge({
  /** Decisions for `confirm` rows: one of the row's candidates, or null to add a new member. A row without one is skipped. */
  nameMatches: type({ rowNumber: countSchema, memberId: uuidSchema.or('null') })
    .array()
    .atMostLength(MAX_ROSTER_ROWS),
});
export type RosterImportInput = typeof rosterImportInputSchema.infer;

const rosterRowErrorSchema = type({ rowNumber: countSchema, message: 'string' });
export type RosterRowError = typeof rosterRowErrorSchema.infer;

const rosterImportRowSchema = type({
  rowNumber: countSchema,
  member: memberSummarySchema.omit('id'),
  /** `confirm` means that the row matches by name alone. */
  action: "'create' | 'update' | 'unchanged' | 'confirm'",
  /** The matching member, or for `confirm` each member of that name. */
  candidates: memberSummarySchema.array(),
});
export type RosterImportRow = typeof rosterImportRowSchema.infer;

export const rosterImportPreviewSchema = type({
  rows: rosterImportRowSchema.array(),
  /** These rows are left out of the import. */
  errors: rosterRowErrorSchema.array(),
  ignoredColumns: 'string[]',
});
export type RosterImportPreview = typeof rosterImportPreviewSchema.infer;

export const rosterImportResultSchema = type({
  createdCount: countSchema,
  updatedCount: countSchema,
  unchangedCount: countSchema,
  /** Rows with an error, and name matches without a decision. */
  skippedCount: countSchema,
});
export type RosterImportResult = typeof rosterImportResultSchema.infer;
