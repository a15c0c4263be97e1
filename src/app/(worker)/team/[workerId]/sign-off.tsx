export { SignOffScreen as default } from '@/components/team/sign-off-screen';
