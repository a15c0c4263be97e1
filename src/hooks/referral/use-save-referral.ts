import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalMutation } from '@/hooks/records/use-local-mutation';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { createLatestTimestamp } from '@domain/calendar-date';
import type { Child, Referral } from '@domain/records';
import { calculateDueBy } from '@domain/referral-state';
import { findLatestReferral } from '@domain/visits';

import type { ReferralSubject } from './use-referral-subject';

type ReferralFields = Pick<Referral, 'centreId' | 'urgency'>;

/** True when the referral's SMS will never go, but the caregiver has a number now. */
function needsNewSms({ smsState, smsDropReason }: Referral, { caregiverPhone }: Child): boolean {
  return caregiverPhone !== null && (smsState === 'noPhone' || smsDropReason !== null);
}

export function useSaveReferral({
  assessment,
  child,
}: ReferralSubject): UseMutationResult<Referral, unknown, ReferralFields> {
  const { worker } = useWorkerSession();
  const { crypto } = useServices();
  // One id for the life of the form makes repeated taps write one record.
  const [id] = useState(() => crypto.createUuid());

  return useLocalMutation(async (database, choice: ReferralFields) => {
    const fields = {
      ...choice,
      assessmentId: assessment.id,
      outcome: null,
      dueBy: calculateDueBy(choice.urgency, database.clock.getToday()),
    };
    // Saving the same referral again from the result must not send a second SMS.
    const referrals = await database.referrals.listByChild(child.id);
    const latest = findLatestReferral(referrals);
    const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
    const isRepeated = latest && fieldNames.every((name) => latest[name] === fields[name]);
    if (isRepeated && !needsNewSms(latest, child)) return latest;

    return database.referrals.create({
      ...fields,
      id,
      childId: child.id,
      workerId: worker.id,
      smsState: child.caregiverPhone === null ? 'noPhone' : 'queued',
      reminderSmsState: null,
      smsDropReason: null,
      createdAt: createLatestTimestamp(
        database.clock.now(),
        referrals.map(({ createdAt }) => createdAt),
      ),
    });
  });
}
