export { UnreadableScreen as default } from '@/components/sign-in/unreadable-screen';
