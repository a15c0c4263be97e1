import { getEffectiveAssessments } from './assessment-history';
import { getRequiredUrgency } from './assessment-result';
import { addCalendarDays, type CalendarDate } from './calendar-date';
import type { Assessment, Child, Referral, ReferralReason } from './records';
import { deriveReferralState, type ReferralState } from './referral-state';

/** In descending order of priority. A child is in the first group that applies. */
export const VISIT_GROUPS = ['needsReferral', 'urgent', 'overdue', 'today', 'thisWeek'] as const;

export type VisitGroup = (typeof VISIT_GROUPS)[number];

export type VisitReason =
  | 'needsReferral'
  | 'referralOpen'
  | 'referralMissed'
  | 'smsFailed'
  | 'followUp'
  | 'firstAssessment';

/** The fields that these rules read, for a query that loads many children's histories. */
export const VISIT_ASSESSMENT_FIELDS = [
  'id',
  'replacesId',
  'takenAt',
  'updatedAt',
  'status',
  'referralReasons',
  'weightKg',
  'heightCm',
  'nextVisit',
] as const;
export const VISIT_REFERRAL_FIELDS = [
  'id',
  'assessmentId',
  'urgency',
  'outcome',
  'smsState',
  'createdAt',
  'dueBy',
] as const;

export type VisitAssessment = Pick<Assessment, (typeof VISIT_ASSESSMENT_FIELDS)[number]>;
export type VisitReferral = Pick<Referral, (typeof VISIT_REFERRAL_FIELDS)[number]>;

/**
 * One child's records, in any order. They may be limited to the latest referral, the latest
 * effective assessment, and every assessment taken at or after that referral's own.
 */
export interface CareHistory {
  assessments: VisitAssessment[];
  referrals: VisitReferral[];
}

export interface Visit {
  group: VisitGroup;
  reason: VisitReason;
  /** Null for a child who has never been assessed. */
  dueDate: CalendarDate | null;
  assessmentId: string | null;
  /** Set when the reason concerns a referral. */
  referralId: string | null;
}

/** A child's next visit, however far ahead. A null `group` means that `dueDate` decides it. */
export type VisitPlan = Omit<Visit, 'group'> & { group: VisitGroup | null };

export interface VisitCounts {
  byGroup: Record<VisitGroup, number>;
  /** Every group but `thisWeek`. */
  dueCount: number;
  /** Visits whose date has passed, in any group. */
  overdueCount: number;
}

interface CurrentReferral extends VisitReferral {
  state: ReferralState;
  origin: VisitAssessment | undefined;
}

const VISIT_HORIZON_DAYS = 7;
const NON_NUTRITIONAL_REASONS: ReferralReason[] = [
  'dangerSign',
  'outsideAgeRange',
  'cannotMeasure',
];

/** A child who is not in care has no visits and gets no SMS. */
export function isInCare(child: Pick<Child, 'deleted' | 'careExitReason'>): boolean {
  return !child.deleted && child.careExitReason === null;
}

/** A newer referral supersedes the child's older ones. */
export function findLatestReferral<Entry extends Pick<Referral, 'id' | 'createdAt'>>(
  referrals: Entry[],
): Entry | undefined {
  const getSortKey = ({ createdAt, id }: Entry): string => createdAt + id;
  return [...referrals]
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .pop();
}

function findCurrentReferral(history: CareHistory, today: CalendarDate): CurrentReferral | null {
  const referral = findLatestReferral(history.referrals);
  if (!referral) return null;
  const state = deriveReferralState(referral, history.assessments, today);
  const origin = history.assessments.find(({ id }) => id === referral.assessmentId);
  return state === 'closed' ? null : { ...referral, state, origin };
}

/** Returns the reasons of the referral's own assessment that every visit since has repeated. */
function listPersistentReasons(
  origin: VisitAssessment,
  assessments: VisitAssessment[],
): ReferralReason[] {
  const laterVisits = assessments.filter(({ takenAt }) => takenAt > origin.takenAt);
  return origin.referralReasons.filter((reason) =>
    laterVisits.every(({ referralReasons }) => referralReasons.includes(reason)),
  );
}

function hasMalnutritionReason({ referralReasons }: VisitAssessment): boolean {
  return referralReasons.some((reason) => !NON_NUTRITIONAL_REASONS.includes(reason));
}

/**
 * A referral covers its own visit, and later ones while it is open or attended. It does not cover
 * an urgent reason that is new or has returned, a danger sign at a later visit, or malnutrition
 * found after the child attended for something else. `assessments` are the effective ones.
 */
function coversAssessment(
  referral: CurrentReferral | null,
  latest: VisitAssessment,
  assessments: VisitAssessment[],
): boolean {
  const origin = referral?.origin;
  if (!origin) return false;
  const isLaterVisit = latest.takenAt > origin.takenAt;
  if (isLaterVisit && referral.state === 'missed') return false;
  if (isLaterVisit && latest.referralReasons.includes('dangerSign')) return false;
  const isNewlyMalnourished = hasMalnutritionReason(latest) && !hasMalnutritionReason(origin);
  if (isNewlyMalnourished && referral.state === 'attended') return false;
  const coveredReasons = listPersistentReasons(origin, assessments);
  const newReasons = latest.referralReasons.filter((reason) => !coveredReasons.includes(reason));
  return getRequiredUrgency(newReasons) !== 'urgent';
}

/** The result depends on `today` only until the latest referral's `dueBy` has passed. */
export function planNextVisit(history: CareHistory, today: CalendarDate): VisitPlan {
  const assessments = getEffectiveAssessments(history.assessments);
  const latest = assessments.at(-1);
  const plan = { group: null, dueDate: null, assessmentId: latest?.id ?? null, referralId: null };
  if (!latest) return { ...plan, group: 'thisWeek', reason: 'firstAssessment' };

  const { nextVisit } = latest;
  const referral = findCurrentReferral(history, today);
  if (latest.referralReasons.length > 0 && !coversAssessment(referral, latest, assessments)) {
    return { ...plan, group: 'needsReferral', reason: 'needsReferral', dueDate: nextVisit };
  }

  const followUp: VisitPlan = { ...plan, reason: 'followUp', dueDate: nextVisit };
  if (!referral || referral.state === 'attended') return followUp;

  const isUrgent = referral.urgency === 'urgent';
  const isMissed = referral.state === 'missed';
  const isSmsFailed = !isMissed && referral.smsState === 'failed';
  const needsCheck = referral.outcome === null && (isMissed || isSmsFailed);
  if (!isUrgent && !needsCheck) return followUp;

  // Attendance is checked on the day after `dueBy`; an unsent SMS is replaced by a visit today.
  const checkDate = isSmsFailed ? today : addCalendarDays(referral.dueBy, 1);
  return {
    ...plan,
    group: isUrgent ? 'urgent' : null,
    reason: isMissed ? 'referralMissed' : isSmsFailed ? 'smsFailed' : 'referralOpen',
    dueDate: checkDate < nextVisit ? checkDate : nextVisit,
    referralId: referral.id,
  };
}

/** Returns the last date that the visit list covers. */
export function getVisitHorizon(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, VISIT_HORIZON_DAYS);
}

export function getVisitGroup({ group, dueDate }: VisitPlan, today: CalendarDate): VisitGroup {
  if (group !== null) return group;
  if (dueDate === today) return 'today';
  return dueDate !== null && dueDate < today ? 'overdue' : 'thisWeek';
}

/**
 * Returns the function that plans a child's visit on `today`. That function returns null when no
 * visit is due within 7 days. Callers leave out the children who fail `isInCare`.
 */
export function createVisitPlanner(today: CalendarDate): (history: CareHistory) => Visit | null {
  const horizonDate = getVisitHorizon(today);
  return (history) => {
    const plan = planNextVisit(history, today);
    if (plan.group === null && plan.dueDate !== null && plan.dueDate > horizonDate) return null;
    return { ...plan, group: getVisitGroup(plan, today) };
  };
}

/** Orders by group, then by due date, with undated visits last. */
export function compareVisits(first: Visit, second: Visit): number {
  const groupOrder = VISIT_GROUPS.indexOf(first.group) - VISIT_GROUPS.indexOf(second.group);
  if (groupOrder !== 0 || first.dueDate === second.dueDate) return groupOrder;
  if (first.dueDate === null || second.dueDate === null) return first.dueDate === null ? 1 : -1;
  return first.dueDate < second.dueDate ? -1 : 1;
}

export function countVisits(visits: Visit[], today: CalendarDate): VisitCounts {
  const byGroup = { needsReferral: 0, urgent: 0, overdue: 0, today: 0, thisWeek: 0 };
  for (const { group } of visits) byGroup[group] += 1;
  return {
    byGroup,
    dueCount: visits.length - byGroup.thisWeek,
    overdueCount: visits.filter(({ dueDate }) => dueDate !== null && dueDate < today).length,
  };
}
