export * from './formatting';
export * from './isoDate';
export * from './programDate';
