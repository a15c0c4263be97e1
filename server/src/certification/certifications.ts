import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { sql } from 'drizzle-orm';

import {
  type Certification,
  CERTIFICATION_VALIDITY_MONTHS,
  evaluateCertification,
  isPassingScore,
  REQUIRED_ASSESSMENT_COUNT,
} from '@domain/certification';
import type { Module } from '@domain/learning-content';
import type { PracticalSkill } from '@domain/records';

import { isCountedAssessment } from '../database/conditions';
import type { Queryable, Transaction } from '../database/database';
import { assessments } from '../database/schema/screening';
import { awards, quizAttempts, signOffs } from '../database/schema/training';

interface CertificationQuery {
  teamId: string;
  workerIds: string[];
  modules: Module[];
  now: Date;
}

type EvidenceRow = {
  workerId: string;
  award: { awarded_at: string; expires_at: string } | null;
  bestScores: Record<string, number> | null;
  signedOffSkills: PracticalSkill[];
  assessmentCount: number;
};

/**
 * Reads each worker's latest award and the evidence dated after it. `updatedAt` is compared as
 * well as the phone's own date: the server clamps it, so a date in the future cannot count twice.
 */
async function listEvidence(
  database: Queryable,
  { teamId, workerIds }: CertificationQuery,
): Promise<EvidenceRow[]> {
  const since = sql`coalesce(award.awarded_at, '-infinity')`;
  const { rows } = await database.execute<EvidenceRow>(sql`
    select
      worker.id as "workerId",
      to_json(award) as award,
      (
        select json_object_agg(module_id, score) from (
          select module_id, max(score) as score from ${quizAttempts}
          where owner_id = worker.id and least(taken_at, updated_at) > ${since}
          group by module_id
        ) as best
      ) as "bestScores",
      array(
        select distinct skill from ${signOffs}
        where owner_id = worker.id and updated_at > ${since} and date >= ${since}::date
        order by skill
      ) as "signedOffSkills",
      (
        select count(*)::int from (
          select from ${assessments}
          where worker_id = worker.id and taken_at > ${since} and updated_at > ${since}
            and ${isCountedAssessment(teamId)}
          order by taken_at desc limit ${REQUIRED_ASSESSMENT_COUNT}
        ) as counted
      ) as "assessmentCount"
    from unnest(${sql.param(workerIds)}::uuid[]) as worker(id)
    left join lateral (
      select awarded_at, expires_at from ${awards}
      where worker_id = worker.id order by awarded_at desc limit 1
    ) as award on true
  `);
  return rows;
}

export async function listCertifications(
  database: Queryable,
  query: CertificationQuery,
): Promise<Certification[]> {
  const { workerIds, modules, now } = query;
  if (workerIds.length === 0) return [];
  const rows = await listEvidence(database, query);
  return rows.map(({ workerId, award, bestScores, signedOffSkills, assessmentCount }) => {
    const evidence = {
      awardedAt: award && new Date(award.awarded_at).toISOString(),
      expiresAt: award && new Date(award.expires_at).toISOString(),
      passedModuleIds: modules
        .filter((module) => isPassingScore(module, bestScores?.[module.id] ?? 0))
        .map(({ id }) => id),
      signedOffSkills,
      assessmentCount,
    };
    return { workerId, level: evaluateCertification(evidence, modules, now).level, ...evidence };
  });
}

/** Appends an award for each worker whose evidence is complete. Their counters must be locked. */
export async function grantDueAwards(
  transaction: Transaction,
  query: CertificationQuery,
): Promise<void> {
  const { modules, now } = query;
  for (const certification of await listCertifications(transaction, query)) {
    if (!evaluateCertification(certification, modules, now).isAwardDue) continue;
    const expiry = addMonths(now, CERTIFICATION_VALIDITY_MONTHS, { in: tz('UTC') });
    await transaction.insert(awards).values({
      workerId: certification.workerId,
      awardedAt: now.toISOString(),
      expiresAt: new Date(expiry).toISOString(),
    });
  }
}
