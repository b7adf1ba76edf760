import { parseArgs } from 'node:util';
import { emailSchema, timeZoneSchema } from '@fitness/api-contract';
import { nameSchema } from '@fitness/api-contract/staff';
import { type } from 'arktype';
import { systemClock } from '../clock';
import { runTransaction } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { departments } from '../database/schema';
import { findStaffByEmail } from '../staff/auth/staffSignIns';
import { inviteStaffUser } from '../staff/users/staffUserService';
import { runCommand, runWithDatabase } from './runCommand';

const USAGE =
  'Usage: npm run create-department -- --name NAME --time-zone ZONE --clinician-name NAME --clinician-email EMAIL';

const optionsSchema = type({
  name: nameSchema,
  'time-zone': timeZoneSchema,
  'clinician-name': nameSchema,
  'clinician-email': emailSchema,
});

function parseOptions(): typeof optionsSchema.infer {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      'time-zone': { type: 'string' },
      'clinician-name': { type: 'string' },
      'clinician-email': { type: 'string' },
    },
  });
  const options = optionsSchema({ ...values });
  if (!(options instanceof type.errors)) return options;
  const problems = options.map(
    (error) => `--${String(error.path[0])} must be ${error.hasCode('required') ? 'given' : error.expected}`,
  );
  throw new Error([...problems, USAGE].join('\n'));
}

await runCommand(async () => {
  const options = parseOptions();
  const clinician = { name: options['clinician-name'], email: options['clinician-email'], role: 'clinician' } as const;
  const now = systemClock.now();

  await runWithDatabase(async (database, settings) => {
    if (await findStaffByEmail(database, clinician.email))
      throw new Error(`${clinician.email} is already on a department's staff`);

    const { id, name } = await runTransaction(database, async (transaction) => {
      const values = { name: options.name, timeZone: options['time-zone'], createdAt: now };
      const department = getOnlyRow(await transaction.insert(departments).values(values).returning());
      await inviteStaffUser(transaction, clinician, { department, publicUrl: settings.PUBLIC_URL, now });
      return department;
    });
    console.log(`Created ${name} with the id ${id}.`);
    console.log(`The running server mails ${clinician.email} a link for setting a password.`);
  });
});
