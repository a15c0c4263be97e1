import type { Assessment, Child, Referral } from '@domain/records';

import type { Actor } from './server-fixtures';

export interface CaseOverrides {
  child?: Partial<Child>;
  /** Red and taken on 15 June by default. */
  assessment?: Partial<Assessment>;
  /** Omit for a child with no referral. */
  referral?: Partial<Referral>;
}

/** Pushes a child with one assessment to the server. */
export async function pushCase(worker: Actor, overrides: CaseOverrides = {}) {
  const child = worker.buildChild(overrides.child);
  const assessment = worker.buildAssessment(child, { muacMm: 112, ...overrides.assessment });
  const referral = worker.buildReferral(assessment, overrides.referral);
  await worker.client.push({
    child: [child],
    assessment: [assessment],
    referral: overrides.referral ? [referral] : [],
  });
  return { child, assessment, referral };
}
