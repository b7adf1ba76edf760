import { type } from 'arktype';
import { isoDateTimeSchema } from '../primitives';
import { countSchema } from './fields';
import { totalCountSchema } from './paging';

/** One person's requests of one kind within one hour. Opening a member's page makes several. */
const auditEntrySchema = type({
  staffName: 'string',
  staffEmail: 'string',
  /** `list` is a page of the roster, the queue or the assessment requests that included the member. */
  action: "'view' | 'list' | 'export'",
  /** The time of the last of those requests. */
  occurredAt: isoDateTimeSchema,
  requestCount: countSchema,
});
export type AuditEntry = typeof auditEntrySchema.infer;

export const auditPageSchema = totalCountSchema.merge({ items: auditEntrySchema.array() });
