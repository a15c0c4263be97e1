export { useWorkerSession } from '@/providers/worker-session-provider';
