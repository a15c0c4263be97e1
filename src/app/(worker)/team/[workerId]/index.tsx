export { WorkerScreen as default } from '@/components/team/worker-screen';
