export { WhoSeesWhatScreen as default } from '../features/privacy/WhoSeesWhatScreen';
