import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useToday } from '@/hooks/records/use-today';
import { countVisits, type VisitCounts } from '@domain/visits';

export function useVisitCounts(): UseQueryResult<VisitCounts> {
  const today = useToday();
  return useLocalQuery(['visitCounts', today], async (database) =>
    countVisits(await database.listVisits(today), today),
  );
}
