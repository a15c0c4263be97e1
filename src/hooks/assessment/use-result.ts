import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { buildStoredResult, type StoredResult } from '@/services/assessment/stored-result';

/** The data is null when the assessment or its child does not exist. */
export function useResult(assessmentId: string): UseQueryResult<StoredResult | null> {
  return useLocalQuery(['result', assessmentId], async (database) => {
    const assessment = await database.assessments.get(assessmentId);
    const childRecords = assessment && (await database.children.getRecords(assessment.childId));
    return childRecords && buildStoredResult(assessment, childRecords);
  });
}
