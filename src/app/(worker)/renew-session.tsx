export { RenewSessionScreen as default } from '@/components/sign-in/renew-session-screen';
