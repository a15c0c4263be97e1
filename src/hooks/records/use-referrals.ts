import type { UseQueryResult } from '@tanstack/react-query';

import type { Referral } from '@domain/records';

import { useLocalQuery } from './use-local-query';

export function useReferral(referralId: string): UseQueryResult<Referral | null> {
  return useLocalQuery(['referral', referralId], (database) => database.referrals.get(referralId));
}

export function useChildReferrals(childId: string): UseQueryResult<Referral[]> {
  return useLocalQuery(['childReferrals', childId], (database) =>
    database.referrals.listByChild(childId),
  );
}
