export * from './assessment';
export * from './meanQuality';
export * from './painReport';
export * from './program';
export * from './session';
export * from './shiftSchedule';
export * from './trainingHistory';
