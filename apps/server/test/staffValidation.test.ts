import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { createSampleItem } from './staff/support/samplePrograms';
import { createTestStaff } from './staff/support/staffFactories';
import { expectRefusal } from './support/expectRefusal';
import { TEST_PASSWORD } from './support/factories';
import { listMalformedBodies, MARKER } from './support/malformedBodies';
import { sendRequest } from './support/requests';
import { SAMPLE_SCHEDULE } from './support/sampleRecords';
import { useTestServer } from './support/useTestServer';

const EMAIL = 'pat@example.org';
const CREDENTIALS = { email: EMAIL, password: TEST_PASSWORD };
const MEMBER_IDS = [randomUUID()];
const MEMBER = { name: 'Casey Sample', employeeId: '007', station: 'Station 4', shift: 'B', email: EMAIL };
const SCREENING = { date: '2027-01-14', findings: [{ focusArea: 'hips', side: 'left' }], notes: 'Notes' };
const ITEM = createSampleItem({
  holdSeconds: 20,
  side: 'left',
  startDegrees: 170,
  targetDegrees: 100,
  limitDegrees: 80,
});
const TEMPLATE = { name: 'Hips', focusAreas: ['hips'], items: [ITEM] };
const PROGRAM = { ...TEMPLATE, baseVersion: 1, activeFrom: '2027-01-14' };

const VALID_BODIES_BY_ROUTE = {
  'PATCH /staff/me': { name: 'Pat Sample', title: 'Athletic trainer' },
  'PATCH /staff/members/:memberId': { ...MEMBER, isActive: true, shiftSchedule: SAMPLE_SCHEDULE },
  'POST /staff/assessment-requests': { memberIds: MEMBER_IDS, typeId: 'ankleLungeRange', dueDate: '2027-02-01' },
  'POST /staff/auth/password-reset': { email: EMAIL },
  'POST /staff/auth/password-reset/confirm': { ...CREDENTIALS, code: '123456' },
  'POST /staff/auth/signin': CREDENTIALS,
  'POST /staff/auth/verify': { ...CREDENTIALS, code: '123456' },
  'POST /staff/invites': { memberIds: MEMBER_IDS },
  'POST /staff/members': MEMBER,
  'POST /staff/members/:memberId/excused-ranges': { startDate: '2027-01-01', endDate: '2027-01-02', reason: 'Leave' },
  'POST /staff/members/:memberId/program/versions': PROGRAM,
  'POST /staff/members/:memberId/reviews': { kind: 'painStop', subjectId: 'pain1' },
  'POST /staff/members/:memberId/screenings': SCREENING,
  'POST /staff/program-assignments': { templateId: 'hips', memberIds: MEMBER_IDS },
  'POST /staff/roster-imports': { fileBase64: btoa('Name\nRiley Demo'), nameMatches: [] },
  'POST /staff/roster-imports/preview': { fileBase64: btoa('Name\nRiley Demo') },
  'POST /staff/templates': TEMPLATE,
  'POST /staff/users': { name: 'Sam Sample', email: EMAIL, role: 'chief' },
  'PUT /staff/members/:memberId/program/draft': PROGRAM,
  'PUT /staff/members/:memberId/screenings/:screeningId': { ...SCREENING, baseVersion: 1 },
  'PUT /staff/templates/:templateId': { ...TEMPLATE, baseVersion: 1 },
};

const context = useTestServer();
let headers;

beforeAll(async () => {
  ({ headers } = await createTestStaff(context));
});

function listStaffRoutes(httpPart) {
  return context.server.routeTable
    .filter(({ url, schema }) => url.startsWith('/staff/') && schema[httpPart])
    .map(({ method, url, schema }) => ({ route: `${method} ${url}`, schema: schema[httpPart] }));
}

function fillParameters(route) {
  return route.replaceAll(/:\w+/g, randomUUID());
}

it('covers every staff route that takes a body', () => {
  expect(
    listStaffRoutes('body')
      .map(({ route }) => route)
      .sort(),
  ).toEqual(Object.keys(VALID_BODIES_BY_ROUTE));
});

it.each(Object.entries(VALID_BODIES_BY_ROUTE))(
  '%s names each malformed field without quoting it',
  async (route, validBody) => {
    for (const { fieldPath, json } of listMalformedBodies(validBody)) {
      const options = { headers: { ...headers, 'content-type': 'application/json' }, body: json };
      expectRefusal(await sendRequest(context, fillParameters(route), options), 400, fieldPath);
    }
  },
);

it('names each path parameter that holds NUL', async () => {
  for (const { route, schema } of listStaffRoutes('params')) {
    for (const { key } of schema.in.props) {
      const malformedRoute = fillParameters(route.replace(`:${key}`, `${MARKER}%00`));
      expectRefusal(await sendRequest(context, malformedRoute, { headers }), 400, `params.${key}`);
    }
  }
});

it('names each query parameter that holds NUL', async () => {
  for (const { route, schema } of listStaffRoutes('querystring')) {
    for (const { key } of schema.in.props) {
      const malformedRoute = `${fillParameters(route)}?${key}=${MARKER}%00`;
      expectRefusal(await sendRequest(context, malformedRoute, { headers }), 400, `querystring.${key}`);
    }
  }
});
