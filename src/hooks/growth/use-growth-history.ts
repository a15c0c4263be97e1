import type { UseQueryResult } from '@tanstack/react-query';

import type { GrowthHistory } from '@domain/growth-series';
import type { Child } from '@domain/records';

import { useLocalQuery } from '../records/use-local-query';

export interface ChildGrowthHistory extends GrowthHistory {
  child: Child;
}

export function useGrowthHistory(childId: string): UseQueryResult<ChildGrowthHistory | null> {
  return useLocalQuery(['growthHistory', childId], async (database) => {
    const child = await database.children.get(childId);
    if (!child) return null;
    return {
      child,
      assessments: await database.assessments.listByChild(childId),
      referrals: await database.referrals.listByChild(childId),
    };
  });
}
