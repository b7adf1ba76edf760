import type { StaffUserInput } from '@fitness/api-contract/staff';
import type { Mail } from '../../mail/mailer';

export function createInvitationMail(
  { name, email, role }: StaffUserInput,
  {
    departmentName,
    publicUrl,
    isStaffElsewhere,
  }: { departmentName: string; publicUrl: string; isStaffElsewhere: boolean },
): Mail {
  const nextStep = isStaffElsewhere
    ? `This address already signs in to another department. Ask ${departmentName} to invite a different address of yours.`
    : `Set your password here:\n${publicUrl}/console/set-password?email=${encodeURIComponent(email)}`;
  const paragraphs = [
    `Hello ${name},`,
    `${departmentName} has added you to its Firefighter Fitness Tracker console as a ${role}.`,
    nextStep,
  ];
  return { to: email, subject: 'Your Firefighter Fitness Tracker console account', text: paragraphs.join('\n\n') };
}
