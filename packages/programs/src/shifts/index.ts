export * from './scheduleEditing';
export * from './shiftPresets';
export * from './shiftStatus';
