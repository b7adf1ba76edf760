/** Why the app signed the member out by itself. */
export type SignOutReason = 'inviteRevoked' | 'accountDisabled' | 'signInExpired';

export type AccountState =
  { kind: 'signedOut'; reason: SignOutReason | null } | { kind: 'safetyNoticeDue' } | { kind: 'ready' };

/** `offline` includes timeouts and captive portals. `failed` is any other server or storage error. */
export type RequestFailure = { kind: 'offline' } | { kind: 'rateLimited' } | { kind: 'failed' };

type InviteFailure =
  { kind: 'inviteNotFound' } | { kind: 'inviteUsed' } | { kind: 'inviteExpired' } | { kind: 'inviteRevoked' };

export type RedeemResult = { kind: 'redeemed'; departmentName: string } | InviteFailure | RequestFailure;

export type SignUpResult =
  | { kind: 'signedIn' }
  | { kind: 'emailTaken' }
  /** The code was reissued for an existing account, whose email and password are required. */
  | { kind: 'invalidCredentials' }
  | InviteFailure
  | RequestFailure;

export type SignInResult =
  | { kind: 'signedIn' }
  | { kind: 'invalidCredentials' }
  | { kind: 'inviteRevoked' }
  | { kind: 'accountDisabled' }
  | RequestFailure;

export type ResetRequestResult = { kind: 'requested' } | RequestFailure;

export type PasswordResetResult = { kind: 'passwordChanged' } | { kind: 'invalidCode' } | RequestFailure;

export type DeleteAccountResult = { kind: 'deleted' } | RequestFailure;

export interface EmailAndPassword {
  email: string;
  password: string;
}

export interface Account {
  getState: () => AccountState;
  redeemInvite: (code: string) => Promise<RedeemResult>;
  signUp: (form: EmailAndPassword & { code: string }) => Promise<SignUpResult>;
  signIn: (form: EmailAndPassword) => Promise<SignInResult>;
  requestPasswordReset: (email: string) => Promise<ResetRequestResult>;
  /** `code` is the emailed code and `password` the new password. It does not sign in. */
  resetPassword: (form: EmailAndPassword & { code: string }) => Promise<PasswordResetResult>;
  clearSignOutReason: () => void;
  /** Works offline. Pending records stay on the phone for the same member's next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<DeleteAccountResult>;
}
