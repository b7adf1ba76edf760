import type { EndReason, Session, StopDetail } from '../model';

export type SessionOutcome = EndReason | StopDetail;

export const SESSION_OUTCOME_LABELS: Record<SessionOutcome, string> = {
  completed: 'Completed',
  timeLimit: 'Time limit reached',
  pain: 'Stopped for pain',
  userStopped: 'Ended early',
  call: 'Got a call',
  interrupted: 'Interrupted',
};

/** `stopDetail` refines only `userStopped`. */
export function getSessionOutcome({
  endReason,
  stopDetail,
}: Pick<Session, 'endReason' | 'stopDetail'>): SessionOutcome {
  return endReason === 'userStopped' ? (stopDetail ?? endReason) : endReason;
}
