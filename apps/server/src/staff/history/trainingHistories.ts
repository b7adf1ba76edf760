import type { DateRange, IsoDate, TrainingHistory } from '@fitness/programs';
import { and, between, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Queryable } from '../../database/database';
import {
  excusedRanges,
  painReports,
  programActivations,
  programs,
  scheduleActivations,
  sessions,
} from '../../database/schema';
import { convertProgramRow } from '../../programs/programQueries';

interface HistoryOwner {
  memberId: string;
  signUpDate: IsoDate;
}

function groupByMember<Row extends { memberId: string }>(rows: Row[]): Record<string, Row[]> {
  return groupBy(rows, (row) => row.memberId);
}

/** Adds to each owner the history that their phone calculates adherence from, with the sessions of `range`. */
export async function loadTrainingHistories<Owner extends HistoryOwner>(
  database: Queryable,
  owners: Owner[],
  range: DateRange,
): Promise<(Owner & { history: TrainingHistory })[]> {
  const memberIds = owners.map((owner) => owner.memberId);
  const programRows = groupByMember(
    await database.select().from(programs).where(inArray(programs.memberId, memberIds)),
  );
  const programActivationRows = groupByMember(
    await database.select().from(programActivations).where(inArray(programActivations.memberId, memberIds)),
  );
  const scheduleActivationRows = groupByMember(
    await database.select().from(scheduleActivations).where(inArray(scheduleActivations.memberId, memberIds)),
  );
  const excusedRangeRows = groupByMember(
    await database.select().from(excusedRanges).where(inArray(excusedRanges.memberId, memberIds)),
  );
  const painReportRows = groupByMember(
    await database.select().from(painReports).where(inArray(painReports.memberId, memberIds)),
  );
  const sessionRows = groupByMember(
    await database
      .select({ memberId: sessions.memberId, programDate: sessions.programDate, results: sessions.results })
      .from(sessions)
      .where(and(inArray(sessions.memberId, memberIds), between(sessions.programDate, range.startDate, range.endDate))),
  );

  return owners.map((owner) => ({
    ...owner,
    history: {
      signUpDate: owner.signUpDate,
      programs: (programRows[owner.memberId] ?? []).map(convertProgramRow),
      programActivations: programActivationRows[owner.memberId] ?? [],
      scheduleActivations: scheduleActivationRows[owner.memberId] ?? [],
      excusedRanges: excusedRangeRows[owner.memberId] ?? [],
      painReports: painReportRows[owner.memberId] ?? [],
      sessions: sessionRows[owner.memberId] ?? [],
    },
  }));
}
