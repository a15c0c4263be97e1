export { PracticeScreen as default } from '@/components/training/practice-screen';
