export { CreateAccountScreen as default } from '../../features/onboarding/CreateAccountScreen';
