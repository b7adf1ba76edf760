import { type } from 'arktype';
import { signInRequestSchema } from '../auth';
import { emailedCodeSchema, emailSchema } from '../credentials';
import { isoDateSchema } from '../primitives';
import { createLineSchema, nameSchema } from './fields';

export const STAFF_ROLES = ['clinician', 'chief'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

const roleSchema = type.enumerated(...STAFF_ROLES);

export const signInVerificationSchema = signInRequestSchema.merge({ code: emailedCodeSchema });
export type SignInVerification = typeof signInVerificationSchema.infer;

export const staffUserInputSchema = type({ name: nameSchema, email: emailSchema, role: roleSchema });
export type StaffUserInput = typeof staffUserInputSchema.infer;

export const staffProfileInputSchema = type({ name: nameSchema, title: createLineSchema(60) });
export type StaffProfileInput = typeof staffProfileInputSchema.infer;

export const staffUserSchema = type({
  id: 'string',
  name: 'string',
  email: 'string',
  role: roleSchema,
  /** Such as "Physical therapist". Members see it as their program's `prescribedBy`. */
  title: 'string',
  /** False until the invited person has set a password. */
  hasPassword: 'boolean',
});
export type StaffUser = typeof staffUserSchema.infer;

export const currentStaffSchema = staffUserSchema.omit('hasPassword').merge({
  department: { id: 'string', name: 'string', timeZone: 'string' },
  /** In the department's time zone, by the server's clock. */
  today: isoDateSchema,
});
export type CurrentStaff = typeof currentStaffSchema.infer;
