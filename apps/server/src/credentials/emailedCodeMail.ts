import { EMAILED_CODE_LIFETIME_MINUTES } from '@fitness/api-contract';
import type { Mail } from '../mail/mailer';

const TEXTS_BY_PURPOSE = {
  passwordReset: { subject: 'Your password reset code', action: 'reset your Firefighter Fitness Tracker password' },
  staffSignIn: { subject: 'Your sign-in code', action: 'sign in to the Firefighter Fitness Tracker console' },
  staffPasswordReset: {
    subject: 'Your password code',
    action: 'set your password for the Firefighter Fitness Tracker console',
  },
};

export type EmailedCodePurpose = keyof typeof TEXTS_BY_PURPOSE;

export function createEmailedCodeMail(purpose: EmailedCodePurpose, email: string, code: string): Mail {
  const { subject, action } = TEXTS_BY_PURPOSE[purpose];
  const paragraphs = [
    `Enter this code to ${action}:`,
    code,
    `It works for ${EMAILED_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, don't share it with anyone.`,
  ];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
