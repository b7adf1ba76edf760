import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInMember, createTestAssessmentTask, type TestAccount } from './support/factories';
import { sendRequest } from './support/requests';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleResult,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from './support/sampleRecords';
import { useTestServer } from './support/useTestServer';

const context = useTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createSignedInMember(context);
});

function callApi(route, body?) {
  return sendRequest(context, route, { headers: account.headers, body });
}

async function listItems(path) {
  return (await callApi(`GET ${path}`)).body.items;
}

describe.each([
  { path: '/sessions', createRecord: createSampleSession, change: { muted: true } },
  { path: '/assessments', createRecord: createSampleAssessment, change: { typeId: 'ankleLungeRange' } },
])('$path', ({ path, createRecord, change }) => {
  it('acknowledges an upload by its id', async () => {
    expect(await callApi(`POST ${path}`, createRecord({ id: 'r1' }))).toMatchObject({
      statusCode: 201,
      body: { id: 'r1' },
    });
  });

  it('returns a record as it was uploaded', async () => {
    const record = createRecord();

    await callApi(`POST ${path}`, record);

    expect(await listItems(path)).toEqual([record]);
  });

  it('answers 409 to an id that it has, and keeps the first record', async () => {
    const record = createRecord({ id: 'r1' });
    await callApi(`POST ${path}`, record);

    const response = await callApi(`POST ${path}`, createRecord({ id: 'r1', ...change }));

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'alreadyExists' } });
    expect(await listItems(path)).toEqual([record]);
  });

  it('accepts one of several concurrent uploads of a record', async () => {
    const record = createRecord();

    const responses = await Promise.all(Array.from({ length: 3 }, () => callApi(`POST ${path}`, record)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
  });

  it('pages in upload order', async () => {
    for (const id of ['c', 'a', 'b']) await callApi(`POST ${path}`, createRecord({ id }));

    const firstPage = (await callApi(`GET ${path}?limit=2`)).body;
    const secondPage = (await callApi(`GET ${path}?limit=2&cursor=${firstPage.cursor}`)).body;

    expect(firstPage).toMatchObject({ items: [{ id: 'c' }, { id: 'a' }], hasMore: true });
    expect(secondPage).toMatchObject({ items: [{ id: 'b' }], hasMore: false });
  });
});

describe('POST /sessions', () => {
  const MINIMAL_RECORD = {
    id: 's_7fQ2k',
    programVersion: 3,
    endReason: 'completed',
    results: [{ exerciseId: 'ninety90', repsVerified: 8, stageCounts: [2, 2, 2, 2] }],
  };

  it("accepts the specification's example record and fills in the other fields", async () => {
    await callApi('POST /sessions', MINIMAL_RECORD);

    expect(await listItems('/sessions')).toMatchObject([
      { ...MINIMAL_RECORD, programDate: '2027-01-14', startedAt: '2027-01-14T22:20:00.000Z', muted: false },
    ]);
  });

  it("derives a missing programDate from the member's time zone and shift-change hour", async () => {
    const schedule = { ...SAMPLE_SCHEDULE, dayStartHour: 7 };
    await callApi('PATCH /me', { scheduleActivations: [{ effectiveDate: '2027-01-01', schedule }] });

    await callApi('POST /sessions', { ...MINIMAL_RECORD, startedAt: '2027-01-14T02:00:00-08:00' });

    expect(await listItems('/sessions')).toMatchObject([{ programDate: '2027-01-13' }]);
  });

  it('stores no field that the contract does not declare', async () => {
    await callApi('POST /sessions', createSampleSession({ results: [{ ...createSampleResult(), photo: 'AAAA' }] }));

    const [session] = await listItems('/sessions');
    expect(session.results).toEqual([createSampleResult()]);
  });
});

describe('POST /assessments', () => {
  it('refuses an assessment whose checksum does not match', async () => {
    const response = await callApi('POST /assessments', { ...createSampleAssessment(), typeId: 'ankleLungeRange' });

    expect(response).toMatchObject({ statusCode: 422, body: { code: 'checksumMismatch' } });
  });

  it('completes only the task that the assessment names', async () => {
    const assessedTask = await createTestAssessmentTask(context, account.member);
    const otherTask = await createTestAssessmentTask(context, account.member);

    await callApi('POST /assessments', createSampleAssessment({ taskId: assessedTask.id }));

    expect(await listItems('/assessment-tasks')).toMatchObject([{ id: otherTask.id }]);
  });

  it('accepts an assessment whose task no longer exists', async () => {
    await callApi('POST /assessments', createSampleAssessment({ id: 'a1', taskId: 'cancelled' }));

    expect((await callApi('GET /assessments/ids')).body).toEqual({ ids: ['a1'] });
  });
});

describe('POST /pain-reports', () => {
  const BARE_REPORT = createSamplePainReport({ sessionId: 's_notUploadedYet' });
  const DETAILED_REPORT = { ...BARE_REPORT, bodyArea: 'knee', score: 0 };

  it.each([
    { order: 'after', uploads: [BARE_REPORT, DETAILED_REPORT] },
    { order: 'before', uploads: [DETAILED_REPORT, BARE_REPORT] },
  ])('keeps details that arrive $order the bare report', async ({ uploads }) => {
    for (const upload of uploads) await callApi('POST /pain-reports', upload);

    expect(await listItems('/pain-reports')).toEqual([{ ...DETAILED_REPORT, reviewedDate: null }]);
  });

  it('does not let a member mark a report reviewed', async () => {
    await callApi('POST /pain-reports', { ...BARE_REPORT, reviewedDate: '2027-01-14' });

    expect(await listItems('/pain-reports')).toMatchObject([{ reviewedDate: null }]);
  });
});
