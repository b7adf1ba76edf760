export * from './daysOfWeek';
export * from './formatCount';
export * from './sessionOutcome';
