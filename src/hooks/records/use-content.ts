import type { UseQueryResult } from '@tanstack/react-query';

import type { ProgrammeContent } from '@/services/api/api-types';
import type { GrowthStandards } from '@domain/growth-standards';

import { useLocalQuery } from './use-local-query';

/** The data is null until the first sync. */
export function useContent(): UseQueryResult<ProgrammeContent | null> {
  return useLocalQuery(['content'], (database) => database.content.get());
}

/** The data is null when the programme has imported no growth standards. */
export function useGrowthStandards(): UseQueryResult<GrowthStandards | null> {
  return useLocalQuery(['growthStandards'], (database) => database.growthStandards.get());
}
