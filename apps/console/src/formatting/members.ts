import type { MemberSummary } from '@fitness/api-contract/staff';

export function joinDetails(details: readonly (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Rosters give a station as "4" or as "Station 4". */
export function formatStation(station: string): string {
  return /^\d+$/.test(station) ? `Station ${station}` : station;
}

export function formatStationAndShift({ station, shift }: Pick<MemberSummary, 'station' | 'shift'>): string {
  return joinDetails([station && formatStation(station), shift]);
}

/** Returns what distinguishes two members with one name. */
export function formatMemberDetails(member: Omit<MemberSummary, 'id'>): string {
  return joinDetails([formatStationAndShift(member), member.employeeId && `ID ${member.employeeId}`]);
}
