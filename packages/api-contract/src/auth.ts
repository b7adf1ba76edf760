import { type } from 'arktype';
import {
  currentPasswordSchema,
  emailedCodeSchema,
  emailSchema,
  inviteCodeSchema,
  newPasswordSchema,
} from './credentials';
import { timeZoneSchema } from './primitives';
import { profileSchema } from './profile';

const tokenSchema = type(/^[\w-]{1,256}$/).describe('a token');

export const redeemInviteRequestSchema = type({ code: inviteCodeSchema });

export const inviteDepartmentSchema = type({ departmentId: 'string', departmentName: 'string' });
export type InviteDepartment = typeof inviteDepartmentSchema.infer;

export const signUpRequestSchema = type({
  email: emailSchema,
  password: newPasswordSchema,
  code: inviteCodeSchema,
  /** Determines `signUpDate`. Defaults to the department's time zone. */
  'timeZone?': timeZoneSchema,
});
export type SignUpRequest = typeof signUpRequestSchema.infer;

export const signInRequestSchema = type({ email: emailSchema, password: currentPasswordSchema });
export type SignInRequest = typeof signInRequestSchema.infer;

export const refreshTokenRequestSchema = type({ refreshToken: tokenSchema });

export const passwordResetRequestSchema = type({ email: emailSchema });

export const passwordResetConfirmationSchema = type({
  email: emailSchema,
  code: emailedCodeSchema,
  password: newPasswordSchema,
});
export type PasswordResetConfirmation = typeof passwordResetConfirmationSchema.infer;

export const tokenPairSchema = type({ token: tokenSchema, refreshToken: tokenSchema });
export type TokenPair = typeof tokenPairSchema.infer;

export const signInResponseSchema = tokenPairSchema.merge({ profile: profileSchema });
export type SignInResponse = typeof signInResponseSchema.infer;
