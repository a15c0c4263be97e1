export { LibraryStepsScreen as default } from '@/components/library/library-steps-screen';
