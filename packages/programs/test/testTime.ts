export const TEST_TIME_ZONE = 'America/Los_Angeles';

/** Thursday, 14 January 2027, 14:20 in `TEST_TIME_ZONE`. */
export const TEST_EPOCH_MS = Date.parse('2027-01-14T14:20:00-08:00');
