export { useWorkerSession } from '@/providers/worker-session-provider';
export type { WorkerSession } from '@/stores/session-store';
