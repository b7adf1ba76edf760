/** Increment this when the notice's meaning changes: every member then has to accept it again. */
export const SAFETY_NOTICE_VERSION = 1;
