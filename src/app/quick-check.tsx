export { QuickCheckScreen as default } from '@/components/assessment/quick-check-screen';
