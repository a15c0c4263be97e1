import { useStore } from 'zustand';

import { useLanguageStore } from '@/providers/language-provider';
import type { LanguageState } from '@/stores/language-store';

export function useLanguage(): LanguageState & { update(changes: Partial<LanguageState>): void } {
  const store = useLanguageStore();
  return { ...useStore(store), update: store.setState };
}
