import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Assessment } from '@domain/records';

const getQueryKey = (assessmentId: string): string[] => ['savedAssessment', assessmentId];

/**
 * Returns a function that keeps a new assessment in memory. The sync that uploads it deletes it
 * from this phone if the child has been reassigned, and the worker must still see the result.
 */
export function useCacheSavedAssessment(): (assessment: Assessment) => void {
  const queryClient = useQueryClient();
  return (assessment) => queryClient.setQueryData(getQueryKey(assessment.id), assessment);
}

export function useSavedAssessment(assessmentId: string): Assessment | undefined {
  return useQuery<Assessment>({ queryKey: getQueryKey(assessmentId), queryFn: skipToken }).data;
}
