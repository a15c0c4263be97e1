import type { Assessment, Child, PracticalSignOff, Referral } from '@domain/records';
import type { EntityRecord, PushFailure } from '@domain/sync-merge';

import type { PushContext } from './push-context';

/** Fails one item of a push and leaves the others alone. */
export class ItemError extends Error {
  readonly failure: PushFailure;

  constructor(reason: NonNullable<PushFailure['reason']>, detail: string) {
    super(detail);
    this.failure = { status: reason === 'missingParent' ? 'retry' : 'rejected', reason, detail };
  }
}

function assertAllowed(isAllowed: boolean, fieldName: string): void {
  if (!isAllowed) throw new ItemError('forbidden', fieldName);
}

function getParent<Parent>(parents: Map<string, Parent>, id: string, fieldName: string): Parent {
  const parent = parents.get(id);
  if (parent === undefined) throw new ItemError('missingParent', fieldName);
  return parent;
}

function isTeammate({ caller, teamIds }: PushContext, workerId: string): boolean {
  return teamIds.worker.get(workerId) === caller.team.id;
}

function assertInTeam(context: PushContext, kind: 'village' | 'centre', id: string): void {
  const teamId = getParent(context.teamIds[kind], id, `${kind}Id`);
  assertAllowed(teamId === context.caller.team.id, `${kind}Id`);
}

/**
 * Returns the id of the child's owner. A former owner may also write, so that late work is kept.
 * After a restore, any teammate may be a former owner whom the database has forgotten.
 */
function authorizeChildAccess(context: PushContext, childId: string, fieldName: string): string {
  const { ownerId } = getParent(context.stored.child, childId, fieldName);
  assertAllowed(
    ownerId === context.caller.worker.id ||
      context.formerChildIds.has(childId) ||
      (context.isRecovering && isTeammate(context, ownerId)),
    fieldName,
  );
  return ownerId;
}

function authorizeChild(context: PushContext, child: Child): string {
  const isStored = context.stored.child.has(child.id);
  if (!isStored) assertAllowed(child.workerId === context.caller.worker.id, 'workerId');
  const ownerId = isStored ? authorizeChildAccess(context, child.id, 'id') : child.workerId;
  assertInTeam(context, 'village', child.villageId);
  return ownerId;
}

/** `link` names the assessment that the record corrects or results from. */
function authorizeChildRecord(
  context: PushContext,
  { entity, record }: EntityRecord<'assessment' | 'referral'>,
  link: { fieldName: keyof Assessment | keyof Referral; assessmentId: string | null },
): string {
  const ownerId = authorizeChildAccess(context, record.childId, 'childId');
  const stored = context.stored[entity].get(record.id);
  if (stored) {
    assertAllowed(stored.record.childId === record.childId, 'id');
  } else {
    // After a restore, a phone uploads the records that the child's earlier owners wrote.
    const isRecovered = context.isRecovering && isTeammate(context, record.workerId);
    assertAllowed(record.workerId === context.caller.worker.id || isRecovered, 'workerId');
  }
  if (link.assessmentId !== null) {
    const linked = getParent(context.stored.assessment, link.assessmentId, link.fieldName);
    assertAllowed(linked.record.childId === record.childId, link.fieldName);
  }
  return ownerId;
}

function authorizeSignOff(context: PushContext, signOff: PracticalSignOff): string {
  const { worker } = context.caller;
  assertAllowed(worker.role === 'supervisor' && signOff.supervisorId === worker.id, 'supervisorId');
  assertAllowed(
    signOff.workerId !== worker.id && isTeammate(context, signOff.workerId),
    'workerId',
  );
  const stored = context.stored.signOff.get(signOff.id);
  assertAllowed(!stored || stored.ownerId === signOff.workerId, 'id');
  return signOff.workerId;
}

function authorizeTrainingRecord(
  context: PushContext,
  { entity, record }: EntityRecord<'moduleProgress' | 'quizAttempt'>,
): string {
  assertAllowed(record.workerId === context.caller.worker.id, 'workerId');
  const stored = context.stored[entity].get(record.id);
  assertAllowed(!stored || stored.ownerId === record.workerId, 'id');
  if (entity === 'moduleProgress') {
    assertAllowed(record.id === `${record.workerId}:${record.moduleId}`, 'id');
  }
  return record.workerId;
}

/**
 * Returns the id of the worker who owns the record. Throws `ItemError` when the caller may not
 * write the record, or one of its parents is missing.
 */
export function authorizeRecord(context: PushContext, item: EntityRecord): string {
  switch (item.entity) {
    case 'child':
      return authorizeChild(context, item.record);
    case 'assessment':
      return authorizeChildRecord(context, item, {
        fieldName: 'replacesId',
        assessmentId: item.record.replacesId,
      });
    case 'referral': {
      const { assessmentId, centreId } = item.record;
      const link = { fieldName: 'assessmentId', assessmentId } as const;
      const ownerId = authorizeChildRecord(context, item, link);
      if (centreId !== null) assertInTeam(context, 'centre', centreId);
      return ownerId;
    }
    case 'moduleProgress':
    case 'quizAttempt':
      return authorizeTrainingRecord(context, item);
    case 'signOff':
      return authorizeSignOff(context, item.record);
  }
}
