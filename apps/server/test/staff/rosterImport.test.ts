import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

async function previewImport(csv: string) {
  return (
    await clinician.post('/staff/roster-imports/preview', { fileBase64: Buffer.from(csv).toString('base64') })
  ).json();
}

async function importCsv(csv: string, nameMatches: object[] = []) {
  return (
    await clinician.post('/staff/roster-imports', { fileBase64: Buffer.from(csv).toString('base64'), nameMatches })
  ).json();
}

function listMembers() {
  return clinician.getJson('/staff/member-options');
}

describe('roster import', () => {
  it('saves nothing in a preview', async () => {
    const preview = await previewImport('Name\nAlex Sample');

    expect(preview.rows).toMatchObject([{ rowNumber: 2, action: 'create' }]);
    expect(await listMembers()).toEqual([]);
  });

  it('imports the valid rows of a file with an error', async () => {
    expect(await importCsv('Name,Email\nAlex Sample,\nRiley Demo,riley')).toMatchObject({
      createdCount: 1,
      skippedCount: 1,
    });
  });

  it.each([
    ['with ids', 'Name,ID\nAlex Sample,001\nAlex Sample,002'],
    ['without ids', 'Name,Station\nAlex Sample,1\nAlex Sample,2'],
  ])('adds nobody when a file %s is imported again', async (_, csv) => {
    await importCsv(csv);

    expect(await importCsv(csv)).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 2, skippedCount: 0 });
  });

  it('adds each member once when a file is submitted twice at once', async () => {
    await Promise.all([importCsv('Name\nAlex Sample'), importCsv('Name\nAlex Sample')]);

    expect(await listMembers()).toHaveLength(1);
  });

  it('updates a member with the same employee id, and keeps the values of empty cells', async () => {
    const { id } = await clinician.createMember({ employeeId: '001', station: '4', shift: 'B' });

    await importCsv('Name,ID,Station,Shift\nAlex Example,001,7,');

    expect(await listMembers()).toMatchObject([{ id, name: 'Alex Example', station: '7', shift: 'B' }]);
  });

  it.each([
    ['an unrelated name', 'Riley Demo'],
    ['a name with only the same initial and suffix', 'Riley J. Demo Jr.'],
    ['the similar name of another member', 'Alex Example'],
  ])('refuses to put %s on an employee id', async (_, name) => {
    await clinician.createMember({ name: 'Alex J. Sample Jr.', employeeId: '001' });
    await clinician.createMember({ name: 'Alex Example', employeeId: '002' });

    const { errors } = await previewImport(`Name,ID\n${name},001`);

    expect(errors).toEqual([
      { rowNumber: 2, message: expect.stringContaining('Employee ID 001 belongs to Alex J. Sample Jr.') },
    ]);
  });

  it('reports the cause of an unreadable file', async () => {
    expect(await previewImport('Rank\nCaptain')).toEqual({
      code: 'unreadableRoster',
      message: expect.stringContaining('name column'),
    });
  });

  it('accepts a file of nearly 5 MB', async () => {
    expect(await importCsv(`Name,Notes\nAlex Sample,${'x'.repeat(5_200_000)}`)).toMatchObject({ createdCount: 1 });
  });

  it('imports more rows than one statement holds', async () => {
    const rows = Array.from({ length: 1500 }, (_, index) => `Sample Member,${index}`);

    expect(await importCsv(['Name,ID', ...rows].join('\n'))).toMatchObject({ createdCount: 1500 });
  });
});

describe('a match by name alone', () => {
  const csv = 'Name,Station\n"SAMPLE, Zoe",7';
  let memberId: string;

  beforeEach(async () => {
    memberId = (await clinician.createMember({ name: 'Zoë Sample', station: '4', employeeId: '00123' })).id;
  });

  it('needs confirmation', async () => {
    expect((await previewImport(csv)).rows).toMatchObject([{ action: 'confirm', candidates: [{ id: memberId }] }]);
  });

  it('catches an employee id that lost its leading zeros', async () => {
    expect((await previewImport('Name,ID\nZoë Sample,123')).rows).toMatchObject([{ action: 'confirm' }]);
  });

  it('is skipped without a decision', async () => {
    await importCsv(csv);

    expect(await listMembers()).toMatchObject([{ station: '4' }]);
  });

  it('updates the member when confirmed', async () => {
    await importCsv(csv, [{ rowNumber: 2, memberId }]);

    expect(await listMembers()).toMatchObject([{ id: memberId, station: '7' }]);
  });

  it('adds a member when declined', async () => {
    await importCsv(csv, [{ rowNumber: 2, memberId: null }]);

    expect(await listMembers()).toHaveLength(2);
  });

  it("ignores a decision that names another department's member", async () => {
    const otherClinician = await createStaffClient(context);
    const otherMember = await otherClinician.createMember({ name: 'Zoë Sample' });

    expect(await importCsv(csv, [{ rowNumber: 2, memberId: otherMember.id }])).toMatchObject({
      updatedCount: 0,
      skippedCount: 1,
    });
  });

  it('cannot be confirmed for two rows', async () => {
    const result = await importCsv(`${csv}\nZoe Sample,9`, [
      { rowNumber: 2, memberId },
      { rowNumber: 3, memberId },
    ]);

    expect(result.code).toBe('duplicateNameMatch');
  });
});
