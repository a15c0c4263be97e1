export { DashboardScreen as default } from '@/components/team/dashboard-screen';
