export { VisitsScreen as default } from '@/components/visits/visits-screen';
