import { beforeAll, describe, expect, it } from 'vitest';
import { sql } from 'drizzle-orm';
import type { RouteTableEntry } from '../../src/http/accessRules';
import { createTestAssessmentTask, createTestDepartment } from '../support/factories';
import { createSampleAssessment, createSamplePainReport, createSampleSession } from '../support/sampleRecords';
import { useTestServer } from '../support/useTestServer';
import { createProgramInput } from './support/samplePrograms';
import { createStaffClient, type StaffClient } from './support/staffClient';
import { createTestStaff } from './support/staffFactories';

// These tests iterate over the server's route table, so they cover each new route without being edited.

const context = useTestServer();

/** Occurs in every text of the owning department. */
const MARKER = 'Confidential';
const SCREENING = { date: '2027-01-14', findings: [], notes: MARKER };
const EXCUSED_RANGE = { startDate: '2027-01-01', endDate: '2027-01-02', reason: MARKER };

let owner: StaffClient;
let memberHeaders: Record<string, string>;
let pathIds: Record<string, string>;
let bodies: Record<string, object>;

beforeAll(async () => {
  const department = await createTestDepartment(context, { name: MARKER });
  owner = await createStaffClient(context, { departmentId: department.id, name: MARKER });
  const { member, invite, phone, url, headers } = await owner.createTrainingMember({
    dayCount: 2,
    name: MARKER,
    station: MARKER,
  });
  await phone.post('/sessions', createSampleSession({ id: 'session1' }));
  await phone.post('/pain-reports', createSamplePainReport({ id: 'pain1' }));
  await phone.post('/assessments', createSampleAssessment());
  memberHeaders = headers;
  pathIds = {
    memberId: member.id,
    inviteId: invite.id,
    sessionId: 'session1',
    staffId: (await createTestStaff(context, { departmentId: department.id })).id,
    requestId: (await createTestAssessmentTask(context, member)).id,
    screeningId: (await owner.post(`${url}/screenings`, SCREENING)).json().id,
    rangeId: (await owner.post(`${url}/excused-ranges`, EXCUSED_RANGE)).json().id,
    templateId: (await owner.post('/staff/templates', createProgramInput({ name: MARKER }))).json().id,
  };

  const memberIds = [member.id];
  const rosterFile = { fileBase64: btoa('Name\nRiley Demo'), nameMatches: [] };
  const program = createProgramInput({ baseVersion: 1 });
  bodies = {
    'PATCH /staff/me': { name: 'Pat Sample', title: 'Athletic trainer' },
    'POST /staff/users': { name: 'Sam Sample', email: 'sam@example.org', role: 'chief' },
    'POST /staff/members': { name: 'Casey Sample', employeeId: null, station: null, shift: null, email: null },
    'PATCH /staff/members/:memberId': { shift: 'C' },
    'POST /staff/members/:memberId/reviews': { kind: 'painStop', subjectId: 'pain1' },
    'POST /staff/members/:memberId/screenings': SCREENING,
    'PUT /staff/members/:memberId/screenings/:screeningId': { ...SCREENING, baseVersion: 1 },
    'POST /staff/members/:memberId/excused-ranges': EXCUSED_RANGE,
    'PUT /staff/members/:memberId/program/draft': program,
    'POST /staff/members/:memberId/program/versions': program,
    'POST /staff/roster-imports/preview': rosterFile,
    'POST /staff/roster-imports': rosterFile,
    'POST /staff/templates': program,
    'PUT /staff/templates/:templateId': program,
    'POST /staff/program-assignments': { templateId: 'hips', memberIds },
    'POST /staff/invites': { memberIds },
    'POST /staff/assessment-requests': { memberIds, typeId: 'ankleLungeRange', dueDate: '2027-02-01' },
  };
});

function getRouteName({ method, url }: RouteTableEntry) {
  return `${method} ${url}`;
}

function listRoutes(...accessNames: string[]) {
  return context.server.routeTable.filter(
    ({ url, access }) => url.startsWith('/staff/') && accessNames.includes(access.name),
  );
}

function hasOwnerId(route: RouteTableEntry) {
  return route.url.includes(':') || 'memberIds' in (bodies[getRouteName(route)] ?? {});
}

/** Calls each route with the owning department's ids and a valid body. */
async function callRoutes(routes: RouteTableEntry[], headers: Record<string, string>, ids = pathIds) {
  const query = { startDate: '2027-01-01', endDate: '2027-01-14', dataset: 'sessions' };
  const responses = [];
  for (const route of routes) {
    const name = getRouteName(route);
    const url = route.url.replace(/:(\w+)/g, (_, key) => ids[key]);
    const { statusCode, body } = await context.server.inject({
      method: route.method,
      url,
      query,
      headers,
      payload: bodies[name],
    });
    responses.push({ name, statusCode, body });
  }
  if (responses.length === 0) throw new Error('Expected at least 1 route');
  return responses;
}

describe('access rules', () => {
  it('opens only the sign-in routes to everyone', () => {
    expect(listRoutes('public').map(getRouteName)).toEqual([
      'POST /staff/auth/signin',
      'POST /staff/auth/verify',
      'POST /staff/auth/signout',
      'POST /staff/auth/password-reset',
      'POST /staff/auth/password-reset/confirm',
    ]);
  });

  it('opens only their own profile and the report to a chief', () => {
    expect(listRoutes('staff').map(getRouteName)).toEqual(['GET /staff/me', 'PATCH /staff/me', 'GET /staff/report']);
  });

  it('reserves every other console route for clinicians', () => {
    const consoleRoutes = context.server.routeTable.filter(({ url }) => url.startsWith('/staff/'));

    expect(new Set(consoleRoutes.map(({ access }) => access.name))).toEqual(new Set(['public', 'staff', 'clinician']));
  });
});

describe('every console route', () => {
  it('answers 401 without a cookie', async () => {
    const responses = await callRoutes(listRoutes('staff', 'clinician'), {});

    expect(responses.filter(({ statusCode }) => statusCode !== 401)).toEqual([]);
  });

  it("answers 401 to a member's token, as a header or as the cookie", async () => {
    const cookie = memberHeaders.authorization.replace('Bearer ', 'staff_session=');

    const responses = await callRoutes(listRoutes('staff', 'clinician'), { ...memberHeaders, cookie });

    expect(responses.filter(({ statusCode }) => statusCode !== 401)).toEqual([]);
  });

  it("for clinicians answers 403 to the department's chief", async () => {
    const chief = await createTestStaff(context, { departmentId: owner.departmentId, role: 'chief' });

    const responses = await callRoutes(listRoutes('clinician'), chief.headers);

    expect(responses.filter(({ statusCode }) => statusCode !== 403)).toEqual([]);
  });

  it("that takes an id answers 404 to another department's clinician", async () => {
    const otherClinician = await createTestStaff(context);

    const responses = await callRoutes(listRoutes('clinician').filter(hasOwnerId), otherClinician.headers);

    expect(responses.filter(({ statusCode }) => statusCode !== 404)).toEqual([]);
  });

  it("answers 404 for another department's record under one's own member", async () => {
    const otherClinician = await createStaffClient(context);
    const { id: memberId } = await otherClinician.createMember();
    const nestedRoutes = listRoutes('clinician').filter(({ url }) => /:memberId.*:/.test(url));

    const responses = await callRoutes(nestedRoutes, otherClinician.staff.headers, { ...pathIds, memberId });

    expect(responses.filter(({ statusCode }) => statusCode !== 404)).toEqual([]);
  });

  it("without an id shows another department's clinician nothing of this one", async () => {
    const otherClinician = await createTestStaff(context);
    const routes = listRoutes('staff', 'clinician').filter((route) => !hasOwnerId(route));

    const responses = await callRoutes(routes, otherClinician.headers);

    expect(responses.filter(({ statusCode, body }) => statusCode >= 300 || body.includes(MARKER))).toEqual([]);
  });

  it("that reads a member's record writes an audit entry", async () => {
    const reader = await createTestStaff(context, { departmentId: owner.departmentId });
    const routes = listRoutes('clinician').filter(({ method, url }) => method === 'GET' && url.includes(':memberId'));

    await callRoutes(routes, reader.headers);

    const { rows } = await context.database.execute(
      sql`select route from audit_entries where staff_email = ${reader.email} order by id`,
    );
    expect(rows).toEqual(routes.map(({ url }) => ({ route: url })));
  });

  // Runs last, because it deletes the records. It shows that the refusals above are not due to invalid requests.
  it("accepts the same requests from the department's own clinician", async () => {
    const responses = await callRoutes(listRoutes('staff', 'clinician'), owner.staff.headers);

    expect(responses.filter(({ statusCode }) => statusCode >= 300)).toEqual([]);
  });
});
