import type { Session } from '@fitness/programs';
import DataLoader from 'dataloader';
import { definePreparedQuery, type Database } from '../database/database';

const MAX_BATCH_SIZE = 100;

interface Upload {
  memberId: string;
  session: Session;
  receivedAt: Date;
}

interface PreparedStatement {
  name: string;
  text: string;
}

/** Inserts at most one session per member from the JSON array of uploads in $1, and increments the member's revision. */
function createInsertSql(lockOption: '' | 'skip locked'): string {
  return `
    with uploads as (
      select distinct on ("memberId") *
      from jsonb_to_recordset($1) as ("memberId" uuid, session jsonb, "receivedAt" timestamptz)
    ), locked_members as (
      select id from members where id = any(array(select "memberId" from uploads)) for no key update ${lockOption}
    ), revisions as (
      update members set revision = revision + 1 where id = any(array(table locked_members))
      returning id as "memberId", revision
    )
    insert into sessions (member_id, revision, received_at, id, program_version, program_date, started_at, ended_at,
      duration_seconds, end_reason, stop_detail, muted, results)
    select "memberId", revision, "receivedAt", fields.*
    from uploads join revisions using ("memberId"), jsonb_to_record(session) as fields (
      id text, "programVersion" integer, "programDate" date, "startedAt" timestamptz, "endedAt" timestamptz,
      "durationSeconds" double precision, "endReason" text, "stopDetail" text, muted boolean, results jsonb)
    on conflict do nothing
    returning member_id as "memberId", id`;
}

// A batch never waits for a member's lock, so it cannot deadlock or delay one member's upload behind another's.
const BATCH_INSERT: PreparedStatement = { name: 'insertSessionBatch', text: createInsertSql('skip locked') };
const SINGLE_INSERT: PreparedStatement = { name: 'insertSession', text: createInsertSql('') };

/** Returns whether each upload was inserted. Of two uploads with the same key, only the first is reported as inserted. */
async function executeInsert(
  database: Database,
  statement: PreparedStatement,
  uploads: readonly Upload[],
): Promise<boolean[]> {
  const { rows } = await database.$client.query<{ memberId: string; id: string }>({
    ...statement,
    values: [JSON.stringify(uploads)],
  });
  const insertedKeys = new Set(rows.map(({ memberId, id }) => `${memberId}/${id}`));
  return uploads.map(({ memberId, session }) => insertedKeys.delete(`${memberId}/${session.id}`));
}

// This is the most frequent write, so the uploads of one turn of the event loop share a statement and a commit.
const getBatchLoader = definePreparedQuery(
  (database) =>
    new DataLoader((uploads: readonly Upload[]) => executeInsert(database, BATCH_INSERT, uploads), {
      cache: false,
      batchScheduleFn: setImmediate,
      maxBatchSize: MAX_BATCH_SIZE,
    }),
);

/** Returns false when the member already has a session with this id. */
export async function insertSession(
  database: Database,
  memberId: string,
  session: Session,
  receivedAt: Date,
): Promise<boolean> {
  const upload = { memberId, session, receivedAt };
  // A batch can fail because of another upload. Repeating this one alone gives its own result or error.
  const isInsertedInBatch = await getBatchLoader(database)
    .load(upload)
    .catch(() => false);
  if (isInsertedInBatch) return true;

  const [isInserted = false] = await executeInsert(database, SINGLE_INSERT, [upload]);
  return isInserted;
}
