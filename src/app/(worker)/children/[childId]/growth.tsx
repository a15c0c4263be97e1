export { GrowthScreen as default } from '@/components/growth/growth-screen';
