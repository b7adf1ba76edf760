import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { expectRefusal } from '../../test/support/expectRefusal';
import { createSignedInMember, TEST_PASSWORD } from '../../test/support/factories';
import { listMalformedBodies, MARKER } from '../../test/support/malformedBodies';
import { sendRequest } from '../../test/support/requests';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleResult,
  createSampleSession,
  SAMPLE_SCHEDULE,
} from '../../test/support/sampleRecords';
import { useTestServer } from '../../test/support/useTestServer';

const CREDENTIALS = { email: 'alex@example.org', password: TEST_PASSWORD };

const VALID_BODIES_BY_ROUTE = {
  'PATCH /me': {
    safetyAcceptedVersion: 1,
    spokenFeedbackDefault: true,
    defaultCamera: 'back',
    timeZone: 'Pacific/Honolulu',
    shiftSchedule: SAMPLE_SCHEDULE,
    programActivations: [{ effectiveDate: '2027-01-14', version: 1 }],
    scheduleActivations: [{ effectiveDate: '2027-01-14', schedule: SAMPLE_SCHEDULE }],
  },
  'POST /assessments': createSampleAssessment(),
  'POST /auth/password-reset': { email: CREDENTIALS.email },
  'POST /auth/password-reset/confirm': { ...CREDENTIALS, code: '123456' },
  'POST /auth/refresh': { refreshToken: 'token' },
  'POST /auth/signin': CREDENTIALS,
  'POST /auth/signout': { refreshToken: 'token' },
  'POST /auth/signup': { ...CREDENTIALS, code: 'K7M4RX92', timeZone: 'UTC' },
  'POST /invites/redeem': { code: 'K7M4RX92' },
  'POST /pain-reports': createSamplePainReport({ sessionId: 's1', bodyArea: 'knee', score: 4 }),
  'POST /sessions': createSampleSession({
    stopDetail: 'call',
    results: [createSampleResult({ side: 'left', rejectionCounts: {} })],
  }),
};

const context = useTestServer();
let headers;

beforeAll(async () => {
  headers = { ...(await createSignedInMember(context)).headers, 'content-type': 'application/json' };
});

it('covers every route of the member API that takes a body', () => {
  const routes = context.server.routeTable.filter(({ url, schema }) => schema.body && !url.startsWith('/staff/'));

  expect(routes.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(Object.keys(VALID_BODIES_BY_ROUTE));
});

describe.each(Object.entries(VALID_BODIES_BY_ROUTE))('%s', (route, validBody) => {
  it('names each malformed field without quoting it', async () => {
    for (const { fieldPath, json } of listMalformedBodies(validBody)) {
      expectRefusal(await sendRequest(context, route, { headers, body: json }), 400, fieldPath);
    }
  });

  it('refuses a 10 MB body', async () => {
    const body = JSON.stringify({ ...validBody, padding: MARKER.padEnd(10_000_000) });

    expectRefusal(await sendRequest(context, route, { headers, body }), 413, 'body must be at most 1048576 bytes');
  });

  it('never answers 5xx when a field holds arbitrary JSON', async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(validBody)),
      fc.jsonValue({ stringUnit: 'binary' }),
      async (key, value) => {
        const response = await sendRequest(context, route, { headers, body: { ...validBody, [key]: value } });
        expect(response.statusCode).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

it.each([
  { name: 'a value that is not a count', rejectionCounts: { [MARKER]: MARKER } },
  { name: 'NUL in a key', rejectionCounts: { [`${MARKER}\0`]: 1 } },
  {
    name: '20,000 keys',
    rejectionCounts: Object.fromEntries(Array.from({ length: 20_000 }, (_, index) => [MARKER + index, null])),
  },
])('refuses rejectionCounts with $name without quoting the key', async ({ rejectionCounts }) => {
  const body = createSampleSession({ results: [createSampleResult({ rejectionCounts })] });

  expectRefusal(
    await sendRequest(context, 'POST /sessions', { headers, body }),
    400,
    'body.results[0].rejectionCounts',
  );
});

it.each([
  { body: `{"id": ${MARKER}`, expectedText: 'body must be valid JSON' },
  { body: `{"__proto__": {"${MARKER}": 1}}`, expectedText: 'body must be valid JSON' },
  { body: '', expectedText: 'body must not be empty' },
  { body: '[]', expectedText: 'body must be an object' },
  { body: 'null', expectedText: 'body must be an object' },
])('refuses the body $body', async ({ body, expectedText }) => {
  expectRefusal(await sendRequest(context, 'PATCH /me', { headers, body }), 400, expectedText);
});

it('refuses a content type other than JSON', async () => {
  const response = await sendRequest(context, 'POST /auth/signin', {
    headers: { 'content-type': `text/${MARKER}` },
    body: MARKER,
  });

  expectRefusal(response, 415, 'Content-Type must be application/json');
});

describe.each(['/sync', '/sessions', '/assessments', '/pain-reports'])('GET %s', (path) => {
  it.each([MARKER, '-1', '1.5', '9'.repeat(400), '%00', '1&cursor=2'])(
    'refuses malformed cursor %#',
    async (cursor) => {
      expectRefusal(await sendRequest(context, `GET ${path}?cursor=${cursor}`, { headers }), 400, 'querystring.cursor');
    },
  );
});

it.each([
  { url: `/${MARKER}`, statusCode: 404, expectedText: 'not found' },
  { url: `/${MARKER}%zz`, statusCode: 400, expectedText: 'url must be' },
])('answers $statusCode to $url without quoting it', async ({ url, statusCode, expectedText }) => {
  expectRefusal(await sendRequest(context, `GET ${url}`), statusCode, expectedText);
});
