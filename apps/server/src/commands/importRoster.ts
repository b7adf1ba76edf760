import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { systemClock } from '../clock';
import { departments } from '../database/schema';
import { parseRoster, type ParsedRoster } from '../staff/rosterImport/parseRoster';
import { importRoster } from '../staff/rosterImport/rosterImportService';
import { runCommand, runWithDatabase } from './runCommand';

const USAGE = 'Usage: npm run import-roster -- (--dry-run | --department ID) FILE';

function saveRoster(roster: ParsedRoster, departmentId: string): Promise<void> {
  return runWithDatabase(async (database) => {
    const allDepartments = await database.select().from(departments);
    if (!allDepartments.some(({ id }) => id === departmentId)) {
      throw new Error(
        ['--department must be one of these ids:', ...allDepartments.map(({ id, name }) => `  ${id}  ${name}`)].join(
          '\n',
        ),
      );
    }
    const result = await importRoster({ database, departmentId, now: systemClock.now() }, roster, []);
    console.log(JSON.stringify(result));
    if (result.skippedCount > roster.errors.length) {
      console.error(
        'Rows that match a member by name alone were skipped. Import the file in the console to confirm them.',
      );
      process.exitCode = 1;
    }
  });
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean' }, department: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || !(values['dry-run'] || values.department)) throw new Error(USAGE);

  const roster = await parseRoster(await readFile(filePath));
  if (roster.ignoredColumns.length > 0) console.error(`Ignored columns: ${roster.ignoredColumns.join(', ')}`);
  for (const { rowNumber, message } of roster.errors) console.error(`Row ${rowNumber}: ${message}`);
  if (roster.errors.length > 0) process.exitCode = 1;

  if (values['dry-run']) {
    for (const { member } of roster.entries) console.log(JSON.stringify(member));
  } else if (values.department) {
    await saveRoster(roster, values.department);
  }
});
