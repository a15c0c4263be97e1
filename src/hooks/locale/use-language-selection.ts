import { useStore } from 'zustand';

import { useLanguagePacks } from '@/providers/language-packs-provider';
import { useVoice } from '@/providers/voice-provider';
import { isStorageFullError } from '@/services/device/storage-full-error';
import type { LanguagePacksState } from '@/services/languages/language-packs';

import { useLanguage } from './use-language';
import type { LanguageOption } from './use-language-options';
import { useNotice } from '../voice/use-notice';

interface LanguageSelection {
  language: string;
  download: LanguagePacksState['download'];
  selectLanguage(option: LanguageOption): Promise<void>;
}

/** The app changes to a pack's language only once the whole pack is on the phone. */
export function useLanguageSelection(): LanguageSelection {
  const voice = useVoice();
  const { showNotice } = useNotice();
  const languagePacks = useLanguagePacks();
  const { language, update } = useLanguage();
  const download = useStore(languagePacks.store, (state) => state.download);

  function changeLanguage(code: string): void {
    update({ language: code });
    voice.speak('common.voice.languageName');
  }

  async function selectLanguage({ code, name, isOnPhone }: LanguageOption): Promise<void> {
    if (isOnPhone) {
      changeLanguage(code);
      // Recordings or a newer version can follow; the next sync tries again.
      await languagePacks.install(code).catch(() => undefined);
      return;
    }

    voice.speak([{ name }, 'settings.voice.languageDownloading']);
    try {
      if (await languagePacks.install(code)) changeLanguage(code);
    } catch (error) {
      if (isStorageFullError(error)) showNotice('common.voice.storageFull', 'storage');
      else showNotice('settings.voice.languageDownloadFailed', 'offline');
    }
  }

  return { language, download, selectLanguage };
}
