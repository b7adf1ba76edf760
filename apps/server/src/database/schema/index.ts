export * from './accounts';
export * from './members';
export * from './prescriptions';
export * from './security';
export * from './uploads';
