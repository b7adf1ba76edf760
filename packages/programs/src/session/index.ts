export * from './orientation';
export { isCameraNeeded } from './pauses';
export * from './sessionRecords';
export * from './sessionReducer';
export * from './sessionSets';
export {
  createSessionState,
  isEverySetComplete,
  listSets,
  type SessionEnding,
  type SessionState,
  type SessionTime,
} from './sessionState';
export { describePrescription, RANGE_LIMITED_TEXT, SIDE_TEXTS, TURN_PHONE_TEXTS } from './sessionTexts';
export { getSessionSecondsLeft, getWaitSecondsLeft, TURN_PHONE_TIMEOUT_SECONDS } from './timers';
export { getHoldSecondsLeft } from './trackingCues';
