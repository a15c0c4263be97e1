import { calculateAgeMonths } from '@domain/child-age';
import type { Child } from '@domain/records';

import { useToday } from '../records/use-today';

export function useChildAgeMonths({ birthDate }: Pick<Child, 'birthDate'>): number {
  return calculateAgeMonths(birthDate, useToday());
}
