import { eq, sql } from 'drizzle-orm';

import type { Assessment, Referral } from '@domain/records';

import { LISTED_CHILD_IDS } from './child-repository';
import type { QueryQueue } from './query-queue';
import { isAmong, selectRecord, selectRecords } from './record-queries';
import type { RecordWriter, Unstamped } from './record-writer';
import { records } from './schema';

/** Lists include replaced assessments and are unordered: see `getEffectiveAssessments`. */
export interface AssessmentRepository {
  get(id: string): Promise<Assessment | null>;
  listByChild(childId: string): Promise<Assessment[]>;
  listByChildren(childIds: string[]): Promise<Assessment[]>;
  /** Adds nothing if `assessment.id` exists. */
  append(assessment: Unstamped<Assessment>): Promise<Assessment>;
}

/** Lists are ordered oldest first. */
export interface ReferralRepository {
  get(id: string): Promise<Referral | null>;
  /** Returns the referrals of every listed child. */
  list(): Promise<Referral[]>;
  listByChild(childId: string): Promise<Referral[]>;
  /** Adds nothing if `referral.id` exists. */
  create(referral: Unstamped<Referral>): Promise<Referral>;
  update(id: string, changes: Partial<Unstamped<Referral>>): Promise<Referral>;
}

export function createAssessmentRepository(
  queue: QueryQueue,
  writer: RecordWriter,
): AssessmentRepository {
  const listByChildren = (childIds: string[]): Promise<Assessment[]> =>
    queue.read((builder) =>
      selectRecords(builder, 'assessment', isAmong(records.childId, childIds)),
    );

  return {
    get: (id) => queue.read((builder) => selectRecord(builder, 'assessment', id)),
    listByChild: (childId) => listByChildren([childId]),
    listByChildren,
    append: (assessment) => writer.append('assessment', assessment),
  };
}

export function createReferralRepository(
  queue: QueryQueue,
  writer: RecordWriter,
): ReferralRepository {
  async function listReferrals(
    condition = sql`${records.childId} in ${LISTED_CHILD_IDS}`,
  ): Promise<Referral[]> {
    const referrals = await queue.read((builder) => selectRecords(builder, 'referral', condition));
    return referrals.sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  }

  return {
    get: (id) => queue.read((builder) => selectRecord(builder, 'referral', id)),
    list: () => listReferrals(),
    listByChild: (childId) => listReferrals(eq(records.childId, childId)),
    create: (referral) => writer.append('referral', referral),
    update: (id, changes) => writer.update('referral', id, changes),
  };
}
