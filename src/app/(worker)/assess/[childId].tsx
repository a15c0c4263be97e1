export { AssessmentScreen as default } from '@/components/assessment/assessment-screen';
