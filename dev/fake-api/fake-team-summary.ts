import { addMonths } from 'date-fns/addMonths';

import { toCalendarDate } from '@domain/calendar-date';
import {
  type Certification,
  CERTIFICATION_VALIDITY_MONTHS,
  EMPTY_CERTIFICATION_EVIDENCE,
  evaluateCertification,
  isPassingScore,
  REQUIRED_ASSESSMENT_COUNT,
} from '@domain/certification';
import type { Module } from '@domain/learning-content';
import { deriveReferralState } from '@domain/referral-state';
import type { Worker } from '@domain/team';
import type { WorkerSummary } from '@domain/team-dashboard';

import type { FakeRecordStore } from './fake-record-store';

/** Makes a first award only; renewal is left to the real server. */
export function updateCertification(
  store: FakeRecordStore,
  workerId: string,
  previous: Certification | undefined,
  modules: Module[],
  now: Date,
): Certification {
  if (previous?.awardedAt) return previous;
  const attempts = store.list('quizAttempt', workerId);
  const isPassed = (module: Module): boolean =>
    attempts.some(({ moduleId, score }) => moduleId === module.id && isPassingScore(module, score));
  const evidence = {
    ...EMPTY_CERTIFICATION_EVIDENCE,
    passedModuleIds: modules.filter(isPassed).map(({ id }) => id),
    signedOffSkills: [...new Set(store.list('signOff', workerId).map(({ skill }) => skill))],
    assessmentCount: Math.min(store.list('assessment', workerId).length, REQUIRED_ASSESSMENT_COUNT),
  };
  const { level, isAwardDue } = evaluateCertification(evidence, modules, now);
  if (!isAwardDue) return { workerId, level, ...evidence };
  return {
    ...EMPTY_CERTIFICATION_EVIDENCE,
    workerId,
    level: 'certified',
    awardedAt: now.toISOString(),
    expiresAt: addMonths(now, CERTIFICATION_VALIDITY_MONTHS).toISOString(),
  };
}

/** Fills in the counts, referrals and sign-offs, and leaves the other fields empty. */
export function summarizeWorker(
  store: FakeRecordStore,
  worker: Worker,
  certification: Certification,
  now: Date,
): WorkerSummary {
  const today = toCalendarDate(now);
  const children = store.list('child', worker.id).filter(({ deleted }) => !deleted);
  const assessments = store.list('assessment', worker.id);
  const unresolvedReferrals = store.list('referral', worker.id).flatMap((referral) => {
    const child = children.find(({ id }) => id === referral.childId);
    const history = assessments.filter(({ childId }) => childId === referral.childId);
    const state = deriveReferralState(referral, history, today);
    return child && (state === 'open' || state === 'missed') ? [{ child, referral, state }] : [];
  });
  return {
    worker,
    certification,
    unresolvedReferrals,
    childCount: children.length,
    monthAssessmentCount: assessments.filter(({ takenAt }) =>
      toCalendarDate(takenAt).startsWith(today.slice(0, 7)),
    ).length,
    signOffs: store.list('signOff', worker.id),
    deactivatedAt: null,
    lastSyncAt: null,
    sessionCount: 0,
    unreferredChildren: [],
    modules: [],
    finalDigitCounts: Array.from({ length: 10 }, () => 0),
    cameraReadingCount: 0,
  };
}
