import type { UseQueryResult } from '@tanstack/react-query';

import type { Assessment } from '@domain/records';

import { useLocalQuery } from './use-local-query';

export function useAssessment(assessmentId: string): UseQueryResult<Assessment | null> {
  return useLocalQuery(['assessment', assessmentId], (database) =>
    database.assessments.get(assessmentId),
  );
}

/** Includes replaced assessments: see `getEffectiveAssessments`. */
export function useChildAssessments(childId: string): UseQueryResult<Assessment[]> {
  return useLocalQuery(['childAssessments', childId], (database) =>
    database.assessments.listByChild(childId),
  );
}
