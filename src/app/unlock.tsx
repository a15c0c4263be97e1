export { UnlockScreen as default } from '@/components/sign-in/unlock-screen';
