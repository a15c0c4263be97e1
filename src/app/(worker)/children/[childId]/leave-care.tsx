export { LeaveCareScreen as default } from '@/components/visits/leave-care-screen';
