export const MAX_BODY_BYTES = 1_048_576;
export const MAX_BODY_DEPTH = 16;
export const MAX_KEYS_PER_OBJECT = 64;

export const MAX_RESULTS_PER_SESSION = 100;
export const MAX_STAGES_PER_RESULT = 8;
export const MAX_REJECTION_REASONS_PER_RESULT = 40;
export const MAX_REP_COUNT = 10_000;
export const MAX_SESSION_DURATION_SECONDS = 86_400;
export const MAX_METRICS_PER_ASSESSMENT = 20;
export const MAX_FLIPPED_DATES = 1000;
/** Applies to program activations and to schedule activations separately. */
export const MAX_ACTIVATIONS_PER_REQUEST = 50;
export const MAX_PAGE_SIZE = 200;
/** The largest value of a PostgreSQL `integer` column. */
export const MAX_INTEGER = 2_147_483_647;
