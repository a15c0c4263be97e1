import { MAX_STORED_WORKER_COUNT, type Worker } from '@domain/team';

import type { Services } from '../services';
import { addStoredWorker, listStoredWorkers } from './stored-workers';

const ACCOUNT_KEY = 'account';
const INSTALLATION_ID_KEY = 'installationId';

export interface Account {
  worker: Worker;
  token: string;
}

export async function readAccount({ secureStore }: Services): Promise<Account | null> {
  return JSON.parse((await secureStore.getItem(ACCOUNT_KEY)) ?? 'null');
}

export function saveAccount({ secureStore }: Services, account: Account): Promise<void> {
  return secureStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount({ secureStore }: Services): Promise<void> {
  return secureStore.removeItem(ACCOUNT_KEY);
}

/** The server lets the same installation repeat a single-use code whose reply was lost. */
async function getInstallationId({ secureStore, crypto }: Services): Promise<string> {
  const installationId = (await secureStore.getItem(INSTALLATION_ID_KEY)) ?? crypto.createUuid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/**
 * Reports the phone's workers, so that the server can recreate those that a restore has lost.
 * `unlockedWorkerId` is the worker whose PIN has unlocked the app, if any.
 */
export async function requestAccount(
  services: Services,
  code: string,
  unlockedWorkerId: string | undefined,
): Promise<Account> {
  const installationId = await getInstallationId(services);
  const currentAccount = await readAccount(services);
  if (currentAccount) await addStoredWorker(services, currentAccount.worker);
  const storedWorkers = (await listStoredWorkers(services)).slice(0, MAX_STORED_WORKER_COUNT);
  const { worker, token } = await services
    .createApiClient(null)
    .signIn({ code, installationId, storedWorkers, unlockedWorkerId });
  return { worker, token };
}
