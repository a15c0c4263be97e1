import type { LanguageStore } from '@/stores/language-store';

import { createRequiredContext } from './create-required-context';

export const [LanguageProvider, useLanguageStore] =
  createRequiredContext<LanguageStore>('LanguageStore');
