export { ReferScreen as default } from '@/components/referral/refer-screen';
