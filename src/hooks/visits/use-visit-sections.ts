import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useToday } from '@/hooks/records/use-today';
import type { ChildOverview } from '@/services/database/child-repository';
import { compareVisits, type Visit, VISIT_GROUPS, type VisitGroup } from '@domain/visits';

export type ListedVisit = Visit & ChildOverview;

export interface VisitSection {
  group: VisitGroup;
  data: ListedVisit[];
}

/** Returns the groups that have visits, most pressing first. */
export function useVisitSections(): UseQueryResult<VisitSection[]> {
  const today = useToday();
  return useLocalQuery(
    ['visitSections', today],
    async (database) => {
      const dueVisits = await database.listVisits(today);
      const visitsByChildId = new Map(dueVisits.map((visit) => [visit.childId, visit]));
      const visits = (await database.children.listOverviews())
        .flatMap((overview) => {
          const visit = visitsByChildId.get(overview.child.id);
          return visit ? [{ ...visit, ...overview }] : [];
        })
        .sort(compareVisits);
      return VISIT_GROUPS.map((group) => ({
        group,
        data: visits.filter((visit) => visit.group === group),
      })).filter(({ data }) => data.length > 0);
    },
    { subscribed: useIsFocused() },
  );
}
