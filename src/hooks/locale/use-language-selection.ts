import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useLanguagePacks } from '@/providers/language-packs-provider';
import { useVoice } from '@/providers/voice-provider';
import { isStorageFullError } from '@/services/device/storage-full-error';

import { useLanguage } from './use-language';
import type { LanguageOption } from './use-language-options';
import { useNotice } from '../voice/use-notice';

interface LanguageSelection {
  language: string;
  /** The chosen language while its pack downloads. `progress` is from 0 to 1. */
  pending: { name: string; progress: number } | null;
  selectLanguage(option: LanguageOption): Promise<void>;
}

/** The app changes to a pack's language only once the whole pack is on the phone. */
export function useLanguageSelection(): LanguageSelection {
  const voice = useVoice();
  const { showNotice } = useNotice();
  const languagePacks = useLanguagePacks();
  const { language, update } = useLanguage();
  const download = useStore(languagePacks.store, (state) => state.download);
  const [pendingOption, setPendingOption] = useState<LanguageOption | null>(null);
  const latestOption = useRef<LanguageOption | null>(null);

  function changeLanguage(code: string): void {
    setPendingOption(null);
    update({ language: code });
    voice.speak('common.voice.languageName');
  }

  async function selectLanguage(option: LanguageOption): Promise<void> {
    const { code, name, isOnPhone } = option;
    latestOption.current = option;
    if (isOnPhone) {
      changeLanguage(code);
      // Recordings or a newer version can follow; the next sync tries again.
      return languagePacks.install(code).catch(() => undefined);
    }

    setPendingOption(option);
    voice.speak([{ name }, 'settings.voice.languageDownloading']);
    try {
      await languagePacks.install(code);
      if (latestOption.current === option) changeLanguage(code);
    } catch (error) {
      if (latestOption.current !== option) return;
      setPendingOption(null);
      if (isStorageFullError(error)) showNotice('common.voice.storageFull', 'storage');
      else showNotice('settings.voice.languageDownloadFailed', 'offline');
    }
  }

  const progress = download && download.code === pendingOption?.code ? download.progress : 0;
  const pending = pendingOption && { name: pendingOption.name, progress };
  return { language, pending, selectLanguage };
}
