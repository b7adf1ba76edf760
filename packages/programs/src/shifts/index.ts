export * from './shiftPresets';
export * from './shiftStatus';
