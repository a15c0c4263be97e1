import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_LANGUAGE } from '@/locales';
import type { SecureStore } from '@/services/device/secure-store';

export interface LanguageState {
  language: string;
  /** Whether a screen speaks its prompt on arrival. The speaker button works either way. */
  isAutoplayEnabled: boolean;
}

export type LanguageStore = StoreApi<LanguageState>;

/** The language is needed before sign-in, so it is kept outside the worker's database. */
export async function loadLanguageStore(secureStore: SecureStore): Promise<LanguageStore> {
  const store = createStore<LanguageState>()(
    persist((): LanguageState => ({ language: DEFAULT_LANGUAGE, isAutoplayEnabled: true }), {
      name: 'language',
      storage: createJSONStorage(() => secureStore),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
