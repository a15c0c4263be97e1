import type { UseQueryResult } from '@tanstack/react-query';

import { type ChildStatus, getChildStatus } from '@/services/children/child-list';
import { getEffectiveAssessments } from '@domain/assessment-history';
import type { Assessment, Child } from '@domain/records';
import type { Village } from '@domain/team';

import { useLocalQuery } from '../records/use-local-query';

export interface ChildProfile {
  child: Child;
  village: Village | undefined;
  country: string;
  /** Newest first, without the assessments that a correction replaces. */
  history: Assessment[];
  siblings: { child: Child; status: ChildStatus | null }[];
}

export function useChildProfile(childId: string): UseQueryResult<ChildProfile | null> {
  return useLocalQuery(['childProfile', childId], async (database) => {
    const child = await database.children.get(childId);
    if (!child) return null;
    const content = await database.content.get();
    const household = await database.children.listByHousehold(child.householdId);
    const assessments = await database.assessments.listByChildren(household.map(({ id }) => id));
    const listHistory = (id: string): Assessment[] =>
      getEffectiveAssessments(assessments.filter((entry) => entry.childId === id)).reverse();
    return {
      child,
      village: content?.villages.find(({ id }) => id === child.villageId),
      country: content?.team.country ?? '',
      history: listHistory(childId),
      siblings: household
        .filter(({ id }) => id !== childId)
        .sort((first, second) => first.birthDate.localeCompare(second.birthDate))
        .map((sibling) => ({
          child: sibling,
          status: sibling.careExitReason ? null : getChildStatus(listHistory(sibling.id)[0]),
        })),
    };
  });
}
