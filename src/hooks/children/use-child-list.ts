import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { buildChildList, type ChildListItem } from '@/services/children/child-list';

import { useLocalQuery } from '../records/use-local-query';

/** Under another screen the list is not read again, so that it delays no save made there. */
export function useChildList(): UseQueryResult<ChildListItem[]> {
  return useLocalQuery(
    ['childList'],
    async (database) => buildChildList(await database.children.listOverviews()),
    { subscribed: useIsFocused() },
  );
}
