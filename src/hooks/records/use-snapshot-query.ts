import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * Calls `readData` once for each mount and `key`, for the values that a form starts from.
 * Unlike `useLocalQuery`, it ignores later writes, so a sync cannot disturb the form.
 */
export function useSnapshotQuery<Data>(
  key: unknown[],
  readData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: readData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
