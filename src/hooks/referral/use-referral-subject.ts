import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/records/use-local-query';
import { type Coordinates, toCoordinates } from '@domain/centre-selection';
import type { Assessment, Child } from '@domain/records';
import type { HealthCentre } from '@domain/team';

export interface ReferralSubject {
  assessment: Assessment;
  child: Child;
  centres: HealthCentre[];
  villagePosition: Coordinates | null;
}

/** Loads what a new referral needs. The data is null for an unknown assessment or child. */
export function useReferralSubject(assessmentId: string): UseQueryResult<ReferralSubject | null> {
  return useLocalQuery(['referralSubject', assessmentId], async (database) => {
    const assessment = await database.assessments.get(assessmentId);
    const child = assessment && (await database.children.get(assessment.childId));
    if (!assessment || !child) return null;
    const content = await database.content.get();
    const village = content?.villages.find(({ id }) => id === child.villageId);
    return {
      assessment,
      child,
      centres: content?.centres ?? [],
      villagePosition: village ? toCoordinates(village) : null,
    };
  });
}
