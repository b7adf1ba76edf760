import type { Task, TaskList } from 'graphile-worker';
import { startPasswordReset } from '../auth/passwordReset';
import { sendEmailedCode, type EmailedCodeJob } from '../credentials/emailedCodes';
import type { Dependencies } from '../dependencies';
import { describeError } from '../logging/describeError';
import type { Mail } from '../mail/mailer';
import { startStaffPasswordReset } from '../staff/auth/passwordReset';
import { refreshAllSummaries } from '../staff/summaries/summaryService';
import { deleteExpiredRows } from './deleteExpiredRows';

/** Each entry runs on one replica only. */
export const CRONTAB = [
  '0 * * * * deleteExpiredRows ?max=1',
  '* * * * * refreshSummaries ?max=1&jobKey=refreshSummaries',
].join('\n');

/** graphile-worker logs and stores the message of a task's error, so the original message is replaced. */
function defineTask<Payload>(runTask: (payload: Payload) => Promise<unknown>): Task {
  return async (payload) => {
    try {
      await runTask(payload as Payload);
    } catch (error) {
      throw new Error(describeError(error).message, { cause: error });
    }
  };
}

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    sendMail: defineTask((mail: Mail) => dependencies.mailer.sendMail(mail)),
    sendEmailedCode: defineTask((job: EmailedCodeJob) => sendEmailedCode(dependencies, job)),
    startPasswordReset: defineTask(({ email }: { email: string }) => startPasswordReset(dependencies.database, email)),
    startStaffPasswordReset: defineTask(({ email }: { email: string }) =>
      startStaffPasswordReset(dependencies.database, email),
    ),
    refreshSummaries: defineTask(() => refreshAllSummaries(dependencies.database, dependencies.clock.now())),
    deleteExpiredRows: defineTask(() => deleteExpiredRows(dependencies)),
  };
}
