import { useStore } from 'zustand';

import { BUNDLED_TRANSLATIONS } from '@/locales';
import { useLanguagePacks } from '@/providers/language-packs-provider';

export interface LanguageOption {
  code: string;
  /** In the language itself. */
  name: string;
  /** False for a pack that must be downloaded before the app can use it. */
  isOnPhone: boolean;
}

/** The bundled languages, then the programme's packs. */
export function useLanguageOptions(): LanguageOption[] {
  const { store } = useLanguagePacks();
  const available = useStore(store, (state) => state.available);
  const installed = useStore(store, (state) => state.installed);

  const bundledOptions = Object.entries(BUNDLED_TRANSLATIONS).map(([code, { common }]) => ({
    code,
    name: common.voice.languageName,
    isOnPhone: true,
  }));
  const packNames = new Map([...available, ...installed].map(({ code, name }) => [code, name]));
  const packOptions = [...packNames]
    .filter(([code]) => !(code in BUNDLED_TRANSLATIONS))
    .map(([code, name]) => ({
      code,
      name,
      isOnPhone: installed.some((pack) => pack.code === code),
    }));
  return [...bundledOptions, ...packOptions];
}
