import type { UseQueryResult } from '@tanstack/react-query';

import { buildChildList, type ChildListItem } from '@/services/children/child-list';

import { useLocalQuery } from '../records/use-local-query';

export function useChildList(): UseQueryResult<ChildListItem[]> {
  return useLocalQuery(['childList'], async (database) =>
    buildChildList(await database.children.listSummaries()),
  );
}
