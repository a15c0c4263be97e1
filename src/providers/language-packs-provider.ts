import type { LanguagePacks } from '@/services/languages/language-packs';

import { createRequiredContext } from './create-required-context';

export const [LanguagePacksProvider, useLanguagePacks] =
  createRequiredContext<LanguagePacks>('LanguagePacks');
