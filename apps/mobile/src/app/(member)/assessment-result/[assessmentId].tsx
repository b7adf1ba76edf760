export { AssessmentResultScreen as default } from '../../../features/assessments/AssessmentResultScreen';
