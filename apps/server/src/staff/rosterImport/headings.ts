/** Name headings that are also titles, or values of a rank column. */
export const AMBIGUOUS_NAME_HEADINGS = ['member', 'employee', 'firefighter', 'personnel'];

/** Accepted headings per field, in the form that `normalizeHeading` returns. Earlier entries take precedence. */
export const HEADINGS = {
  name: [
    'fullname',
    'membername',
    'employeename',
    'firefightername',
    'personnelname',
    'staffname',
    'displayname',
    'name',
    'legalname',
    'lastfirst',
    'lastnamefirstname',
    ...AMBIGUOUS_NAME_HEADINGS,
  ],
  firstName: [
    'firstname',
    'givenname',
    'forename',
    'employeefirstname',
    'memberfirstname',
    'legalfirstname',
    'namefirst',
    'first',
    'fname',
  ],
  lastName: [
    'lastname',
    'surname',
    'familyname',
    'employeelastname',
    'memberlastname',
    'legallastname',
    'namelast',
    'last',
    'lname',
  ],
  employeeId: [
    'employeeid',
    'empid',
    'emplid',
    'eeid',
    'employeecode',
    'personnelid',
    'staffid',
    'memberid',
    'payrollid',
    'badgeid',
    'badge',
    'id',
  ],
  station: [
    'station',
    'stationname',
    'stationid',
    'firestation',
    'homestation',
    'dutystation',
    'assignedstation',
    'stationassignment',
    'firehouse',
    'stn',
    'sta',
  ],
  shift: [
    'shift',
    'shiftname',
    'shiftid',
    'currentshift',
    'assignedshift',
    'shiftassignment',
    'shiftplatoon',
    'platoon',
    'watch',
    'crew',
  ],
  email: [
    'email',
    'emailaddress',
    'workemail',
    'workemailaddress',
    'employeeemail',
    'departmentemail',
    'deptemail',
    'primaryemail',
    'mail',
  ],
};

export type RosterField = keyof typeof HEADINGS;

/**
 * "Employee No.", "EMPLOYEE #" and "Employee ID number (optional)" all become "employeeid".
 * "Name (last)" becomes "namelast".
 */
export function normalizeHeading(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/\((?!(?:first|last)\))[^()]*\)/g, '')
    .replace(/[^a-z0-9#]/g, '')
    .replace(/^(.+?)(?:number|num|no|nr|#)$/, (_, prefix: string) => (prefix.endsWith('id') ? prefix : `${prefix}id`));
}
