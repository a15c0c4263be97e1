export { ReferralScreen as default } from '@/components/referral/referral-screen';
