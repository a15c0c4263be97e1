import { useTranslation } from 'react-i18next';

import { calculateAgeMonths } from '@domain/child-age';
import type { Child } from '@domain/records';

import { useToday } from '../records/use-today';

/** Returns the typed name, or "Girl" or "Boy" for a name that is only recorded. */
export function useChildName({ name, sex }: Pick<Child, 'name' | 'sex'>): string {
  const { t } = useTranslation();
  return name || t(`children.sex.${sex}`);
}

export function useChildAgeMonths({ birthDate }: Pick<Child, 'birthDate'>): number {
  return calculateAgeMonths(birthDate, useToday());
}
