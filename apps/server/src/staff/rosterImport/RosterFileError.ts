/** The whole file is unusable. `message` tells the clinician the cause and the fix. */
export class RosterFileError extends Error {}
