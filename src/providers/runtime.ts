import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/locales';
import { type LanguagePacks, loadLanguagePacks } from '@/services/languages/language-packs';
import type { Services } from '@/services/services';
import { createVoice, type Voice } from '@/services/voice/voice';
import { type LanguageStore, loadLanguageStore } from '@/stores/language-store';
import { createSessionStore, type SessionStore } from '@/stores/session-store';

/** The app's long-lived objects. They exist outside React, since background sync has no screen. */
export interface Runtime {
  services: Services;
  i18n: I18n;
  voice: Voice;
  queryClient: QueryClient;
  languagePacks: LanguagePacks;
  languageStore: LanguageStore;
  sessionStore: SessionStore;
}

/** Refreshes the `local` queries after each commit, and empties the cache when the database changes. */
function connectQueryCache(queryClient: QueryClient, sessionStore: SessionStore): void {
  let unsubscribe: (() => void) | undefined;
  sessionStore.subscribe(({ session }, previous) => {
    if (session?.database === previous.session?.database) return;
    unsubscribe?.();
    queryClient.clear();
    unsubscribe = session?.database.subscribe(
      () => void queryClient.invalidateQueries({ queryKey: ['local'] }),
    );
  });
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const languageStore = await loadLanguageStore(services.secureStore);
  const getLanguage = (): string => languageStore.getState().language;
  const i18n = createI18n();
  const languagePacks = await loadLanguagePacks(services, i18n);
  await i18n.changeLanguage(getLanguage());
  const sessionStore = createSessionStore(services, {
    getLanguage,
    onLanguagesListed: languagePacks.setAvailable,
  });
  languageStore.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    void i18n.changeLanguage(language);
    // Lessons and recipes are downloaded in one language.
    void sessionStore.getState().session?.syncEngine.requestSync();
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause local reads and writes while the phone is offline.
      // A failed query shows its error at once, with a button to try again.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  connectQueryCache(queryClient, sessionStore);
  await sessionStore.getState().restore();

  return {
    services,
    i18n,
    voice: createVoice({ ...services, findRecording: languagePacks.findRecording }, i18n),
    queryClient,
    languagePacks,
    languageStore,
    sessionStore,
  };
}
