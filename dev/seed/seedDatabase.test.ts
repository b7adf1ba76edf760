import { syncPageSchema } from '@fitness/api-contract';
import { calculateProgramBudget, getMemberDate, listWeeklyAdherence, roundUpToMinutes } from '@fitness/programs';
import { beforeAll, expect, it } from 'vitest';
import { createTestEmail, TEST_PASSWORD } from '../../apps/server/test/support/factories';
import { sendRequest } from '../../apps/server/test/support/requests';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { DEMO_MEMBER } from './demoMember';
import { seedDatabase } from './seedDatabase';

const context = useTestServer();
let firstCode;

beforeAll(async () => {
  firstCode = await seedDatabase(context);
});

function signUp(code) {
  return sendRequest(context, 'POST /auth/signup', {
    body: { code, email: createTestEmail(), password: TEST_PASSWORD },
  });
}

async function getSyncPage({ body: { token } }) {
  const { body } = await sendRequest(context, 'GET /sync', { headers: { authorization: `Bearer ${token}` } });
  return syncPageSchema.assert(body);
}

it('offers DEMO2345 first', () => {
  expect(firstCode).toBe('DEMO2345');
});

it('offers a fresh code with the three-minute program once a code is used', async () => {
  await signUp(await seedDatabase(context));

  const { programs } = await getSyncPage(await signUp(await seedDatabase(context)));

  expect(roundUpToMinutes(calculateProgramBudget(programs[0].items).totalSeconds)).toBe(3);
});

it('gives NOPLAN23 no program', async () => {
  expect(await getSyncPage(await signUp('NOPLAN23'))).toMatchObject({ programs: [] });
});

it.each([
  ['EXPIRED2', 'inviteExpired'],
  ['REVOKED2', 'inviteRevoked'],
])('makes %s answer %s', async (code, expectedCode) => {
  expect((await signUp(code)).body.code).toBe(expectedCode);
});

it('gives the demo member adherent days in each of the last eight weeks', async () => {
  const page = await getSyncPage(await sendRequest(context, 'POST /auth/signin', { body: DEMO_MEMBER }));
  const today = getMemberDate(page, context.clock.now().getTime(), page.profile.timeZone);

  const weeks = listWeeklyAdherence({ ...page, signUpDate: page.profile.signUpDate }, today, 8);

  expect(weeks.filter(({ adherentDayCount }) => adherentDayCount > 0)).toHaveLength(8);
});
