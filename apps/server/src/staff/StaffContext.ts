import type { CurrentStaff } from '@fitness/api-contract/staff';
import type { IsoDate } from '@fitness/programs';
import type { Database } from '../database/database';

/** Who makes a console request, and when. Every query is confined to `departmentId`. */
export interface StaffContext {
  database: Database;
  staff: Omit<CurrentStaff, 'today'>;
  departmentId: string;
  now: Date;
  /** The date in the department's time zone. */
  today: IsoDate;
}
