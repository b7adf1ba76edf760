import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createSignedInMember } from '../../test/support/factories';
import { createSampleSession } from '../../test/support/sampleRecords';
import { useTestServer } from '../../test/support/useTestServer';
import { runTransaction } from '../database/database';
import { sessions } from '../database/schema';
import { incrementRevision } from '../history/revisions';
import { insertSession } from './insertSession';

const context = useTestServer();

async function createMemberId() {
  return (await createSignedInMember(context)).member.id;
}

function uploadSession(memberId, overrides = {}) {
  return insertSession(context.database, memberId, createSampleSession(overrides), context.clock.now());
}

function listRows(memberId) {
  return context.database.select().from(sessions).where(eq(sessions.memberId, memberId)).orderBy(sessions.revision);
}

it('stores simultaneous uploads with one id under their own members', async () => {
  const [firstMemberId, secondMemberId] = [await createMemberId(), await createMemberId()];

  await Promise.all([
    uploadSession(firstMemberId, { id: 's_1', durationSeconds: 60 }),
    uploadSession(secondMemberId, { id: 's_1', durationSeconds: 90 }),
  ]);

  expect([await listRows(firstMemberId), await listRows(secondMemberId)]).toMatchObject([
    [{ durationSeconds: 60 }],
    [{ durationSeconds: 90 }],
  ]);
});

it('gives each of a member’s simultaneous uploads its own revision', async () => {
  const memberId = await createMemberId();

  await Promise.all([uploadSession(memberId), uploadSession(memberId), uploadSession(memberId)]);

  expect((await listRows(memberId)).map(({ revision }) => revision)).toEqual([2, 3, 4]);
});

it('reports only one of two simultaneous copies as inserted', async () => {
  const memberId = await createMemberId();

  const results = await Promise.all([uploadSession(memberId, { id: 's_1' }), uploadSession(memberId, { id: 's_1' })]);

  expect(results).toEqual([true, false]);
});

it('stores an upload whose batch fails because of another upload', async () => {
  const [memberId, otherMemberId] = [await createMemberId(), await createMemberId()];

  const results = await Promise.allSettled([
    uploadSession(memberId),
    uploadSession(otherMemberId, { programDate: '2027-02-31' }),
  ]);

  expect(results).toMatchObject([{ value: true }, { status: 'rejected' }]);
});

it('delays only the upload of a member who is locked', async () => {
  const [lockedMemberId, otherMemberId] = [await createMemberId(), await createMemberId()];

  const uploads = await runTransaction(context.database, async (transaction) => {
    await incrementRevision(transaction, lockedMemberId);
    const [lockedUpload, otherUpload] = [uploadSession(lockedMemberId), uploadSession(otherMemberId)];
    await otherUpload;
    return [lockedUpload, otherUpload];
  });

  expect(await Promise.all(uploads)).toEqual([true, true]);
});
