export { SafetyNoticeScreen as default } from '../features/onboarding/SafetyNoticeScreen';
