import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

import { getRequiredUrgency } from '@domain/assessment-result';
import {
  type Coordinates,
  findSuitableCentre,
  rankCentres,
  type RankedCentre,
} from '@domain/centre-selection';
import type { Urgency } from '@domain/records';

import type { ReferralSubject } from './use-referral-subject';

interface ReferralChoice {
  /** The suggested centre, so that it is always in view, then the others by distance. */
  centres: RankedCentre[];
  /** Undefined only when there are no centres. */
  selectedCentre: RankedCentre | undefined;
  urgency: Urgency;
  isUrgencyFixed: boolean;
  update(changes: { centreId?: string; urgency?: Urgency }): void;
}

/** Keeps the worker's choices in the route's parameters, which survive the app's lock. */
export function useReferralChoice(
  { assessment, centres }: ReferralSubject,
  origin: Coordinates | null,
): ReferralChoice {
  const router = useRouter();
  const params = useLocalSearchParams<{ centreId?: string; urgency?: string }>();

  const orderedCentres = useMemo(() => {
    const ranked = rankCentres(centres, origin);
    const suggested = findSuitableCentre(ranked, assessment);
    return suggested ? [suggested, ...ranked.filter((centre) => centre !== suggested)] : [];
  }, [assessment, centres, origin]);

  const isUrgencyFixed = getRequiredUrgency(assessment.referralReasons) === 'urgent';
  return {
    centres: orderedCentres,
    selectedCentre: orderedCentres.find(({ id }) => id === params.centreId) ?? orderedCentres[0],
    urgency: isUrgencyFixed || params.urgency === 'urgent' ? 'urgent' : 'routine',
    isUrgencyFixed,
    update: (changes) => router.setParams(changes),
  };
}
