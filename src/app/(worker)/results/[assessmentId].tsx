export { ResultScreen as default } from '@/components/assessment/result-screen';
