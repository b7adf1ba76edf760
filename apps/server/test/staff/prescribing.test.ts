import { beforeEach, describe, expect, it } from 'vitest';
import { SAMPLE_SCHEDULE } from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createProgramInput, createSampleItem } from './support/samplePrograms';
import { createStaffClient, type StaffClient } from './support/staffClient';

const context = useTestServer();
let clinician: StaffClient;

beforeEach(async () => {
  clinician = await createStaffClient(context);
});

async function createMemberUrl() {
  return `/staff/members/${(await clinician.createMember()).id}`;
}

describe('screenings', () => {
  const screening = { date: '2027-01-10', findings: [{ focusArea: 'hips', side: 'left' }], notes: 'Line 1\nLine 2' };

  it('lists the newest screening first', async () => {
    const url = await createMemberUrl();
    await clinician.post(`${url}/screenings`, screening);
    await clinician.post(`${url}/screenings`, { ...screening, date: '2026-01-10' });

    expect(await clinician.getJson(`${url}/screenings`)).toMatchObject([screening, { date: '2026-01-10' }]);
  });

  it('saves a correction', async () => {
    const url = await createMemberUrl();
    const { id } = (await clinician.post(`${url}/screenings`, screening)).json();

    await clinician.put(`${url}/screenings/${id}`, { ...screening, notes: 'Corrected', baseVersion: 1 });

    expect(await clinician.getJson(`${url}/screenings`)).toMatchObject([{ notes: 'Corrected' }]);
  });

  it('refuses a correction of a screening that was saved since it was read', async () => {
    const url = await createMemberUrl();
    const { id, version: baseVersion } = (await clinician.post(`${url}/screenings`, screening)).json();
    await clinician.put(`${url}/screenings/${id}`, { ...screening, notes: 'First', baseVersion });

    const response = await clinician.put(`${url}/screenings/${id}`, { ...screening, notes: 'Second', baseVersion });

    expect(response.json().code).toBe('versionConflict');
    expect(await clinician.getJson(`${url}/screenings`)).toMatchObject([{ notes: 'First' }]);
  });
});

describe('publishing', () => {
  it("delivers the next version to the phone, with the clinician's title and the items in order", async () => {
    const { url, phone } = await clinician.createTrainingMember();
    const items = [createSampleItem({ id: 'bridge', exerciseId: 'gluteBridge' }), createSampleItem({ id: 'item1' })];

    await clinician.post(`${url}/program/versions`, createProgramInput({ baseVersion: 1, items }));

    expect(await phone.getJson('/program')).toMatchObject({
      version: 2,
      prescribedBy: 'Physical therapist',
      items: [
        { id: 'bridge', order: 0 },
        { id: 'item1', order: 1 },
      ],
    });
  });

  it("starts a version on the member's own date", async () => {
    const { url, phone } = await clinician.createTrainingMember();
    await phone.patch('/me', { timeZone: 'Pacific/Guam' });

    const response = await clinician.post(`${url}/program/versions`, createProgramInput({ baseVersion: 1 }));

    expect(response.json().activeFrom).toBe('2027-01-15');
  });

  it('names the colleague who published in the meantime', async () => {
    const url = await createMemberUrl();
    const colleague = await createStaffClient(context, { departmentId: clinician.departmentId, name: 'Sam Sample' });
    await colleague.post(`${url}/program/versions`, createProgramInput({ baseVersion: 0 }));

    const response = await clinician.post(`${url}/program/versions`, createProgramInput({ baseVersion: 0 }));

    expect(response.json()).toEqual({
      code: 'versionConflict',
      message: 'Sam Sample published version 1 while you were editing.',
    });
  });

  it('accepts one of two simultaneous versions', async () => {
    const url = await createMemberUrl();

    const responses = await Promise.all(
      [1, 2].map(() => clinician.post(`${url}/program/versions`, createProgramInput())),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  });

  it.each([
    [[], 'Add at least one exercise.'],
    [[{}, {}], 'Two items have the same id.'],
    [[{ daysOfWeek: [] }], 'Squat: Choose at least one day.'],
    [[{ side: 'left' }], 'Squat: This exercise uses both sides at once.'],
    [[{ exerciseId: 'birdDog' }], 'Bird dog: Choose a side.'],
    [[{ exerciseId: 'wallSit' }], 'Wall sit: Enter how many seconds to hold.'],
    [
      [{ shiftFilter: 'onShift' }],
      "Set this member's shift schedule before publishing an on-shift or off-shift exercise.",
    ],
  ])('refuses the items %j', async (items, expectedMessage) => {
    const url = await createMemberUrl();

    const response = await clinician.post(
      `${url}/program/versions`,
      createProgramInput({ items: items.map(createSampleItem) }),
    );

    expect(response.json().message).toBe(expectedMessage);
  });

  it('accepts a shift filter once the clinician has set a schedule', async () => {
    const url = await createMemberUrl();
    await clinician.patch(url, { shiftSchedule: SAMPLE_SCHEDULE });

    const response = await clinician.post(
      `${url}/program/versions`,
      createProgramInput({ items: [createSampleItem({ shiftFilter: 'onShift' })] }),
    );

    expect(response.statusCode).toBe(201);
  });
});

describe('drafts', () => {
  it("does not overwrite a colleague's draft", async () => {
    const url = await createMemberUrl();
    const colleague = await createStaffClient(context, { departmentId: clinician.departmentId });
    await colleague.put(`${url}/program/draft`, createProgramInput({ name: 'First' }));

    await clinician.put(`${url}/program/draft`, createProgramInput({ name: 'Second' }));

    expect(await colleague.getJson(`${url}/program`)).toMatchObject({ versions: [], draft: { name: 'First' } });
  });

  it('removes the draft when it is published', async () => {
    const url = await createMemberUrl();
    await clinician.put(`${url}/program/draft`, createProgramInput());

    await clinician.post(`${url}/program/versions`, createProgramInput());

    expect(await clinician.getJson(`${url}/program`)).toMatchObject({ versions: [{ version: 1 }], draft: null });
  });
});

describe('templates', () => {
  it('lists the five starters, then saved templates', async () => {
    await clinician.post('/staff/templates', createProgramInput({ name: 'Academy' }));

    const templates = await clinician.getJson('/staff/templates');

    expect(templates.map(({ name }) => name)).toEqual([
      'Hips',
      'Low back',
      'Shoulders',
      'Knees and ankles',
      'General',
      'Academy',
    ]);
  });

  it('refuses a change to an outdated version', async () => {
    const { id } = (await clinician.post('/staff/templates', createProgramInput())).json();
    await clinician.put(`/staff/templates/${id}`, createProgramInput({ baseVersion: 1 }));

    const response = await clinician.put(`/staff/templates/${id}`, createProgramInput({ baseVersion: 1 }));

    expect(response.json().code).toBe('versionConflict');
  });

  it('assigns a template only to active members without a program', async () => {
    const { member: prescribed } = await clinician.createTrainingMember({ name: 'Alex Sample' });
    const deactivated = await clinician.createMember({ name: 'Blake Sample', isActive: false });
    const unprescribed = await clinician.createMember({ name: 'Casey Sample' });

    const response = await clinician.post('/staff/program-assignments', {
      templateId: 'shoulders',
      memberIds: [prescribed.id, deactivated.id, unprescribed.id],
    });

    expect(response.json()).toMatchObject({
      createdCount: 1,
      skipped: [{ reason: 'Already has a program' }, { reason: 'Deactivated' }],
    });
    const { items } = await clinician.getJson('/staff/members');
    expect(items.map(({ program }) => program.name)).toEqual(['Hips and low back', 'Shoulders']);
  });

  it('skips a member without a schedule when the template has a shift filter', async () => {
    const template = createProgramInput({ items: [createSampleItem({ shiftFilter: 'offShift' })] });
    const { id: templateId } = (await clinician.post('/staff/templates', template)).json();
    const member = await clinician.createMember();

    const response = await clinician.post('/staff/program-assignments', { templateId, memberIds: [member.id] });

    expect(response.json()).toMatchObject({ createdCount: 0, skipped: [{ reason: 'Needs a shift schedule first' }] });
  });

  it("does not assign another department's template", async () => {
    const otherClinician = await createStaffClient(context);
    const { id: templateId } = (await otherClinician.post('/staff/templates', createProgramInput())).json();
    const member = await clinician.createMember();

    const response = await clinician.post('/staff/program-assignments', { templateId, memberIds: [member.id] });

    expect(response.statusCode).toBe(404);
  });
});
