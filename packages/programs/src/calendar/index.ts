export * from './formatting';
export * from './isoDate';
export * from './monthRange';
export * from './programDate';
