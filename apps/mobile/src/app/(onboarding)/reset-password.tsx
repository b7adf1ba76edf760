export { ResetPasswordScreen as default } from '../../features/onboarding/ResetPasswordScreen';
