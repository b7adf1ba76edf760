export * from './accounts';
export * from './activity';
export * from './clinicianRecords';
export * from './members';
export * from './prescriptions';
export * from './security';
export * from './staff';
export * from './uploads';
