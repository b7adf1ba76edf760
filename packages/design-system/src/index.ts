export * from './brand';
export * from './colors';
export * from './dimensions';
export * from './figure';
export * from './motion';
export * from './typography';
