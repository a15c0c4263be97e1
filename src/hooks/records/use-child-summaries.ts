import type { UseQueryResult } from '@tanstack/react-query';

import type { ChildSummary } from '@/services/database/child-repository';

import { useLocalQuery } from './use-local-query';

export function useChildSummaries(): UseQueryResult<ChildSummary[]> {
  return useLocalQuery(['childSummaries'], (database) => database.children.listSummaries());
}
