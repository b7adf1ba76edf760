export { SessionHistoryScreen as default } from '../../features/history/SessionHistoryScreen';
