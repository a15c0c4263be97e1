import { useTranslation } from 'react-i18next';

import type { Child } from '@domain/records';

/** Returns the typed name, or "Girl" or "Boy" for a name that is only recorded. */
export function useChildName({ name, sex }: Pick<Child, 'name' | 'sex'>): string {
  const { t } = useTranslation();
  return name || t(`children.sex.${sex}`);
}
