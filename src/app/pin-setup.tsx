export { PinSetupScreen as default } from '@/components/sign-in/pin-setup-screen';
