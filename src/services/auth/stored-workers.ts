import type { Worker } from '@domain/team';

import type { Services } from '../services';

const STORED_WORKERS_KEY = 'storedWorkers';

/**
 * The workers whose databases were on this phone at its last sign-in, latest first. After a restore
 * from backup, this may be the only record of them.
 */
export async function listStoredWorkers({ secureStore }: Services): Promise<Worker[]> {
  return JSON.parse((await secureStore.getItem(STORED_WORKERS_KEY)) ?? '[]');
}

async function listOtherWorkers(services: Services, workerId: string): Promise<Worker[]> {
  return (await listStoredWorkers(services)).filter(({ id }) => id !== workerId);
}

export async function addStoredWorker(services: Services, worker: Worker): Promise<void> {
  const workers = [worker, ...(await listOtherWorkers(services, worker.id))];
  await services.secureStore.setItem(STORED_WORKERS_KEY, JSON.stringify(workers));
}

export async function removeStoredWorker(services: Services, workerId: string): Promise<void> {
  const workers = await listOtherWorkers(services, workerId);
  await services.secureStore.setItem(STORED_WORKERS_KEY, JSON.stringify(workers));
}
