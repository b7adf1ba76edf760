import { createServer } from '../../apps/server/src/createServer';
import { migrateDatabase } from '../../apps/server/src/database/migrate';
import type { Mail } from '../../apps/server/src/mail/mailer';
import { createDependencies, startService } from '../../apps/server/src/service';
import { parseSettings } from '../../apps/server/src/settings';
import { exitUnlessPostgresIsReachable } from '../postgres/connectionProblem';
import { createDatabaseIfMissing } from '../postgres/createDatabase';
import { getDatabaseName, getDevelopmentDatabaseUrl } from '../postgres/databaseUrl';
import { DEMO_CODES } from '../seed/demoInvites';
import { DEMO_MEMBER } from '../seed/demoMember';
import { DEMO_STAFF } from '../seed/rosterSeed';
import { seedDatabase } from '../seed/seedDatabase';
import { allowCrossOrigin } from './allowCrossOrigin';
import { startMailSink } from './mailSink';

type TableRow = [label: string, value: string];

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}

function printTable(rows: TableRow[]): void {
  console.log(`\n${rows.map(([label, value]) => `  ${label.padEnd(26)}${value}`).join('\n')}\n`);
}

await exitUnlessPostgresIsReachable();
const mailSink = await startMailSink(printMail);
const settings = parseSettings({
  PUBLIC_URL: 'http://localhost:5173',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: getDevelopmentDatabaseUrl(),
  SMTP_URL: mailSink.url,
  MAIL_FROM: 'Firefighter Fitness Tracker <no-reply@example.org>',
});

await createDatabaseIfMissing(getDatabaseName(settings.DATABASE_URL));
const dependencies = createDependencies(settings);
await migrateDatabase(dependencies.database);
const demoCode = await seedDatabase(dependencies);

const server = createServer(dependencies);
allowCrossOrigin(server);
await startService(server, dependencies, settings);

printTable([
  ['API', `http://localhost:${settings.PORT}`],
  ['Invite code', `${demoCode} (a three-minute program, due every day)`],
  ['Other invite codes', `${DEMO_CODES.withoutProgram} (no program), ${DEMO_CODES.expired}, ${DEMO_CODES.revoked}`],
  ['Member with history', `${DEMO_MEMBER.email} / ${DEMO_MEMBER.password}`],
  ...DEMO_STAFF.map(({ role, email, password }): TableRow => [`Console, as ${role}`, `${email} / ${password}`]),
  ['Emailed codes', 'Each mail is printed here.'],
]);
