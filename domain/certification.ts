import { addDays } from 'date-fns/addDays';
import * as z from 'zod';

import { idSchema, slugSchema, timestampSchema } from './fields';
import type { Module } from './learning-content';
import { PRACTICAL_SKILLS, type PracticalSkill } from './records';

const CERTIFICATION_LEVELS = ['none', 'trainee', 'certified'] as const;
export const REQUIRED_ASSESSMENT_COUNT = 10;
export const CERTIFICATION_VALIDITY_MONTHS = 12;

const MIN_CORE_PASS_MARK = 80;
const EXPIRY_WARNING_DAYS = 30;

/**
 * Written by the server alone. The last three fields hold the evidence dated after the latest
 * award, which counts towards the next one.
 */
export const certificationSchema = z
  .object({
    workerId: idSchema,
    /** The level when the server replied. An award can expire offline: see `evaluateCertification`. */
    level: z.enum(CERTIFICATION_LEVELS),
    awardedAt: timestampSchema.nullable(),
    expiresAt: timestampSchema.nullable(),
    passedModuleIds: z.array(slugSchema),
    signedOffSkills: z.array(z.enum(PRACTICAL_SKILLS)),
    /** Synced assessments, counted up to the required number. */
    assessmentCount: z.int().min(0).max(REQUIRED_ASSESSMENT_COUNT),
  })
  .meta({ id: 'Certification' });

export type Certification = z.infer<typeof certificationSchema>;
export type CertificationLevel = Certification['level'];
export type CertificationEvidence = Omit<Certification, 'workerId' | 'level'>;
export type AwardState = 'none' | 'valid' | 'expiring' | 'expired';

export interface CertificationStatus {
  level: CertificationLevel;
  awardState: AwardState;
  /** What the next award needs: the first one, or a renewal. */
  remainingModuleIds: string[];
  remainingSkills: PracticalSkill[];
  remainingAssessmentCount: number;
  isAwardDue: boolean;
}

export const EMPTY_CERTIFICATION_EVIDENCE: CertificationEvidence = {
  awardedAt: null,
  expiresAt: null,
  passedModuleIds: [],
  signedOffSkills: [],
  assessmentCount: 0,
};

export function isPassingScore(
  { isCore, passMark }: Pick<Module, 'isCore' | 'passMark'>,
  score: number,
): boolean {
  return score >= (isCore ? Math.max(passMark, MIN_CORE_PASS_MARK) : passMark);
}

export function isRenewalDue(awardState: AwardState): boolean {
  return awardState === 'expiring' || awardState === 'expired';
}

function getAwardState(expiresAt: string | null, now: Date): AwardState {
  if (expiresAt === null) return 'none';
  if (expiresAt <= now.toISOString()) return 'expired';
  return expiresAt <= addDays(now, EXPIRY_WARNING_DAYS).toISOString() ? 'expiring' : 'valid';
}

/** A worker whose award has expired is a trainee until it is renewed. */
function getLevel(awardState: AwardState, passedModuleIds: string[]): CertificationLevel {
  if (awardState === 'valid' || awardState === 'expiring') return 'certified';
  return awardState === 'expired' || passedModuleIds.length > 0 ? 'trainee' : 'none';
}

export function evaluateCertification(
  { expiresAt, passedModuleIds, signedOffSkills, assessmentCount }: CertificationEvidence,
  modules: readonly Pick<Module, 'id' | 'isCore'>[],
  now: Date,
): CertificationStatus {
  const awardState = getAwardState(expiresAt, now);
  const remainingModuleIds = modules
    .filter(({ id, isCore }) => isCore && !passedModuleIds.includes(id))
    .map(({ id }) => id);
  const remainingSkills = PRACTICAL_SKILLS.filter((skill) => !signedOffSkills.includes(skill));
  const remainingAssessmentCount = Math.max(0, REQUIRED_ASSESSMENT_COUNT - assessmentCount);
  return {
    level: getLevel(awardState, passedModuleIds),
    awardState,
    remainingModuleIds,
    remainingSkills,
    remainingAssessmentCount,
    isAwardDue: remainingModuleIds.length + remainingSkills.length + remainingAssessmentCount === 0,
  };
}
