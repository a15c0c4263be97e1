export { AddWorkerScreen as default } from '@/components/team/add-worker-screen';
