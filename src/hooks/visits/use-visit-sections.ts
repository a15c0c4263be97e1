import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useToday } from '@/hooks/records/use-today';
import type { ChildSummary } from '@/services/database/child-repository';
import {
  compareVisits,
  createVisitPlanner,
  type Visit,
  VISIT_GROUPS,
  type VisitGroup,
} from '@domain/visits';

export type ChildVisit = Visit & ChildSummary;

export interface VisitSection {
  group: VisitGroup;
  data: ChildVisit[];
}

/** Returns the groups that have visits, most pressing first. */
export function useVisitSections(): UseQueryResult<VisitSection[]> {
  const today = useToday();
  return useLocalQuery(['visitSections', today], async (database) => {
    const planVisit = createVisitPlanner(today);
    const histories = await database.listCareHistories();
    const visitsByChildId = new Map(histories.map((entry) => [entry.childId, planVisit(entry)]));
    const visits = (await database.children.listSummaries())
      .flatMap((summary) => {
        const visit = visitsByChildId.get(summary.child.id);
        return visit ? [{ ...visit, ...summary }] : [];
      })
      .sort(compareVisits);
    return VISIT_GROUPS.map((group) => ({
      group,
      data: visits.filter((visit) => visit.group === group),
    })).filter(({ data }) => data.length > 0);
  });
}
