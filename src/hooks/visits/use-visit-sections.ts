import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useToday } from '@/hooks/records/use-today';
import type { ChildSummary } from '@/services/database/child-repository';
import { compareVisits, type Visit, VISIT_GROUPS, type VisitGroup } from '@domain/visits';

export type ListedVisit = Visit & ChildSummary;

export interface VisitSection {
  group: VisitGroup;
  data: ListedVisit[];
}

/** Returns the groups that have visits, most pressing first. */
export function useVisitSections(): UseQueryResult<VisitSection[]> {
  const today = useToday();
  return useLocalQuery(['visitSections', today], async (database) => {
    const dueVisits = await database.listVisits(today);
    const visitsByChildId = new Map(dueVisits.map((visit) => [visit.childId, visit]));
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
