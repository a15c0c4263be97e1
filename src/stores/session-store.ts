import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/api-client';
import {
  type Account,
  deleteAccount,
  readAccount,
  requestAccount,
  saveAccount,
} from '@/services/auth/account';
import { deleteEncryptedDatabase, openEncryptedDatabase } from '@/services/auth/encrypted-database';
import { checkPin, deletePin, getPinState, type PinCheck, savePin } from '@/services/auth/pin';
import { removeStoredWorker } from '@/services/auth/stored-workers';
import type { WorkerDatabase } from '@/services/database/worker-database';
import type { Services } from '@/services/services';
import {
  createWorkerSyncEngine,
  type WorkerSyncEngine,
  type WorkerSyncOptions,
} from '@/services/sync/create-worker-sync-engine';
import type { Worker } from '@domain/team';

export type SessionPhase =
  | 'signedOut'
  | 'needsPin'
  | 'locked'
  /** Five wrong PINs. The records stay, and still sync, until an online sign-in. */
  | 'lockedOut'
  | 'unlocked'
  /** The secure store or the database cannot be read. */
  | 'unreadable';

export interface WorkerSession {
  worker: Worker;
  database: WorkerDatabase;
  api: ApiClient;
  syncEngine: WorkerSyncEngine;
}

export interface SessionState {
  phase: SessionPhase;
  /** Open in the locked phases too, so that sync never waits for the PIN. */
  session: WorkerSession | null;
  /** Opens the stored account, if there is one. */
  restore(): Promise<void>;
  /** Rejects with an `ApiError`. Never deletes a database. */
  signIn(code: string): Promise<void>;
  setPin(pin: string): Promise<void>;
  unlock(pin: string): Promise<PinCheck>;
  lock(): void;
  /** The only action that deletes local data. */
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const PHASE_BY_PIN_STATE = { unset: 'needsPin', set: 'locked', exhausted: 'lockedOut' } as const;

export function createSessionStore(
  services: Services,
  languageOptions: Pick<WorkerSyncOptions, 'getLanguage' | 'onLanguagesListed'>,
): SessionStore {
  return createStore<SessionState>((set, get) => {
    function startSession({ worker, token }: Account, database: WorkerDatabase): WorkerSession {
      const api = services.createApiClient(token);
      const syncEngine = createWorkerSyncEngine(services, { database, api, ...languageOptions });
      void syncEngine.start();
      return { worker, database, api, syncEngine };
    }

    function getUnlockedSession(): WorkerSession | null {
      return get().phase === 'unlocked' ? get().session : null;
    }

    async function closeSession(): Promise<void> {
      const { session } = get();
      if (!session) return;
      set({ phase: 'signedOut', session: null });
      await session.syncEngine.stop();
      await session.database.close();
    }

    return {
      phase: 'signedOut',
      session: null,

      async restore() {
        try {
          const account = await readAccount(services);
          if (!account) return set({ phase: 'signedOut' });
          const phase = PHASE_BY_PIN_STATE[await getPinState(services)];
          const database = await openEncryptedDatabase(services, account.worker.id);
          set({ phase, session: startSession(account, database) });
        } catch {
          set({ phase: 'unreadable' });
        }
      },

      async signIn(code) {
        const account = await requestAccount(services, code, getUnlockedSession()?.worker.id);
        const session = getUnlockedSession();
        if (session?.worker.id === account.worker.id) {
          await saveAccount(services, account);
          await session.syncEngine.stop();
          return set({ session: startSession(account, session.database) });
        }
        // In this order, an interruption leaves no account under another worker's PIN, or under none.
        await deleteAccount(services);
        await deletePin(services);
        await saveAccount(services, account);
        await closeSession();
        await get().restore();
      },

      async setPin(pin) {
        await savePin(services, pin);
        set({ phase: 'unlocked' });
      },

      async unlock(pin) {
        const check = await checkPin(services, pin);
        if (check.isCorrect) set({ phase: 'unlocked' });
        else if (check.remainingAttemptCount === 0) set({ phase: 'lockedOut' });
        return check;
      },

      lock() {
        if (get().phase === 'unlocked') set({ phase: 'locked' });
      },

      async signOut() {
        const account = await readAccount(services);
        await deleteAccount(services);
        await deletePin(services);
        await closeSession();
        set({ phase: 'signedOut' });
        if (!account) return;
        await deleteEncryptedDatabase(services, account.worker.id);
        await removeStoredWorker(services, account.worker.id);
        // Offline, the token is only forgotten; a supervisor can still revoke it.
        services
          .createApiClient(account.token)
          .signOut()
          .catch(() => undefined);
      },
    };
  });
}
