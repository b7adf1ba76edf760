import fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { createSignedInMember, createTestAssessmentTask, createTestProgram } from '../../test/support/factories';
import { sendRequest } from '../../test/support/requests';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from '../../test/support/sampleRecords';
import { useTestServer } from '../../test/support/useTestServer';
import { excusedRanges } from '../database/schema';
import { enforceAccessRules } from './accessRules';

const context = useTestServer();

function listRoutes(isIncluded) {
  return context.server.routeTable
    .filter(isIncluded)
    .map(({ method, url }) => `${method} ${url}`)
    .sort();
}

it('refuses to register a route that declares no access rule', () => {
  const server = fastify();
  enforceAccessRules(server, context);

  expect(() => server.get('/new', () => 'text')).toThrow('Route GET /new does not declare config.access');
});

it('has an access rule for every documented route', () => {
  const documentedRoutes = Object.entries(context.server.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replaceAll(/\{(\w+)\}/g, ':$1')}`),
  );

  expect(listRoutes(({ schema }) => !schema.hide)).toEqual(documentedRoutes.sort());
});

it('has only these public routes', () => {
  expect(listRoutes(({ access }) => !access.authorize)).toEqual([
    'GET /',
    'GET /console',
    'GET /console/*',
    'GET /health',
    'GET /openapi.json',
    'GET /ready',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'POST /auth/refresh',
    'POST /auth/signin',
    'POST /auth/signout',
    'POST /auth/signup',
    'POST /invites/redeem',
    'POST /staff/auth/password-reset',
    'POST /staff/auth/password-reset/confirm',
    'POST /staff/auth/signin',
    'POST /staff/auth/signout',
    'POST /staff/auth/verify',
  ]);
});

it.each([
  { name: 'no token', createHeaders: () => ({}) },
  { name: 'an unknown token', createHeaders: () => ({ authorization: 'Bearer unknown' }) },
  { name: 'a refresh token', createHeaders: ({ refreshToken }) => ({ authorization: `Bearer ${refreshToken}` }) },
])('answers 401 on every other route to a request with $name', async ({ createHeaders }) => {
  const headers = createHeaders(await createSignedInMember(context));

  for (const route of listRoutes(({ access }) => access.authorize)) {
    expect(await sendRequest(context, route, { headers }), route).toMatchObject({ statusCode: 401 });
  }
});

describe("a request with another member's ids", () => {
  // Each record of the owner holds this date, and no record of the other member does.
  const OWNER_DATE = '2026-03-07';

  const BODY_FACTORIES_BY_ROUTE = {
    'DELETE /me': (ids) => ids,
    'GET /assessment-tasks': null,
    'GET /assessments': null,
    'GET /assessments/ids': null,
    'GET /me': null,
    'GET /pain-reports': null,
    'GET /program': null,
    'GET /program/versions': null,
    'GET /sessions': null,
    'GET /sync': null,
    'PATCH /me': (ids) => ({
      ...ids,
      defaultCamera: 'back',
      shiftSchedule: SAMPLE_SCHEDULE,
      ...createActivations(2, null),
    }),
    'POST /assessments': (ids) => createSampleAssessment(ids),
    'POST /pain-reports': (ids) => createSamplePainReport({ ...ids, score: 9 }),
    'POST /sessions': (ids) => createSampleSession(ids),
  };
  const ROUTES = Object.keys(BODY_FACTORIES_BY_ROUTE);

  function createActivations(version, schedule) {
    return {
      programActivations: [{ effectiveDate: OWNER_DATE, version }],
      scheduleActivations: [{ effectiveDate: OWNER_DATE, schedule }],
    };
  }

  async function createOwner() {
    const { headers, member, account } = await createSignedInMember(context, { station: OWNER_DATE });
    const task = await createTestAssessmentTask(context, member, { dueDate: OWNER_DATE });
    await createTestProgram(context, member, { version: 2, activeFrom: OWNER_DATE });
    await context.database
      .insert(excusedRanges)
      .values({ memberId: member.id, startDate: OWNER_DATE, endDate: OWNER_DATE, createdAt: context.clock.now() });
    await sendRequest(context, 'PATCH /me', { headers, body: createActivations(1, SAMPLE_SCHEDULE) });
    await sendRequest(context, 'POST /sessions', { headers, body: createSampleSession({ id: OWNER_DATE }) });
    await sendRequest(context, 'POST /assessments', { headers, body: createSampleAssessment({ id: OWNER_DATE }) });
    await sendRequest(context, 'POST /pain-reports', { headers, body: createSamplePainReport({ id: OWNER_DATE }) });
    return {
      headers,
      member,
      ids: { id: OWNER_DATE, taskId: task.id, memberId: member.id, userId: member.id, authUid: account.id },
    };
  }

  async function sendAsColleague(route, { member, ids }) {
    // The higher revision puts the owner's records within the range that GET /sync reads.
    const colleague = await createSignedInMember(context, { departmentId: member.departmentId, revision: 100 });
    await createTestProgram(context, colleague.member);
    return sendRequest(context, route, {
      headers: colleague.headers,
      query: ids,
      body: BODY_FACTORIES_BY_ROUTE[route]?.(ids),
    });
  }

  it('is tested on every member route', () => {
    expect(listRoutes(({ access }) => access.name === 'member')).toEqual(ROUTES);
  });

  it.each(ROUTES.filter((route) => route.startsWith('GET')))("to %s reads none of the owner's data", async (route) => {
    const response = await sendAsColleague(route, await createOwner());

    expect(response.statusCode).toBe(200);
    expect(JSON.stringify(response.body)).not.toContain(OWNER_DATE);
  });

  it.each(ROUTES.filter((route) => !route.startsWith('GET')))(
    "to %s changes none of the owner's data",
    async (route) => {
      const owner = await createOwner();
      const { body: expectedData } = await sendRequest(context, 'GET /sync', { headers: owner.headers });

      const response = await sendAsColleague(route, owner);

      expect(response.statusCode).toBeLessThan(300);
      expect((await sendRequest(context, 'GET /sync', { headers: owner.headers })).body).toEqual(expectedData);
    },
  );
});
