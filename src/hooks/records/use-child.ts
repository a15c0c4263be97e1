import type { UseQueryResult } from '@tanstack/react-query';

import type { Child } from '@domain/records';

import { useLocalQuery } from './use-local-query';

/** The data is null for a child who is unknown, deleted or reassigned. */
export function useChild(childId: string): UseQueryResult<Child | null> {
  return useLocalQuery(['child', childId], (database) => database.children.get(childId));
}
