export { SyncLogScreen as default } from '../../features/syncLog/SyncLogScreen';
