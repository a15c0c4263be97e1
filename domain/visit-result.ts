import { getEffectiveAssessments } from './assessment-history';
import {
  type AssessmentResult,
  evaluateAssessment,
  type Findings,
  getRequiredUrgency,
} from './assessment-result';
import { type CalendarDate, countDaysBetween, toCalendarDate } from './calendar-date';
import { calculateAgeMonths } from './child-age';
import type { GrowthStandards } from './growth-standards';
import type { Assessment, Child } from './records';
import { listCarriedReasons } from './weight-reasons';
import { calculateZScores, type ZScores } from './z-scores';

/** What a result depends on, other than the visit's own measurements. */
export interface VisitContext {
  child: Pick<Child, 'sex' | 'birthDate'>;
  assessments: Assessment[];
  growthStandards: GrowthStandards | null;
}

type Measurements = Omit<Findings, 'ageMonths'> & Pick<Assessment, 'weightKg' | 'heightCm'>;

/** `takenAt` can be in the future: see `createLatestTimestamp`. */
export function getVisitDate(takenAt: string, today: CalendarDate): CalendarDate {
  const date = toCalendarDate(takenAt);
  return date < today ? date : today;
}

/** Returns null when the programme has no growth standards. */
export function calculateVisitZScores(
  { child, growthStandards }: VisitContext,
  measurements: Measurements,
  visitDate: CalendarDate,
): ZScores | null {
  const ageDays = countDaysBetween(child.birthDate, visitDate);
  const body = { ...measurements, sex: child.sex, ageDays };
  return growthStandards && calculateZScores(body, growthStandards);
}

/** Returns the fields of an assessment that follow from its measurements and `context`. */
export function evaluateVisit(
  context: VisitContext,
  visit: Measurements & Pick<Assessment, 'takenAt'>,
  today: CalendarDate,
): AssessmentResult & Pick<Assessment, 'ageMonths'> {
  const visitDate = getVisitDate(visit.takenAt, today);
  const ageMonths = calculateAgeMonths(context.child.birthDate, visitDate);
  const result = evaluateAssessment(
    { ...visit, ageMonths },
    visitDate,
    calculateVisitZScores(context, visit, visitDate),
    listCarriedReasons(visit, context.assessments),
  );
  return { ...result, ageMonths };
}

function rankUrgency({ referralReasons }: AssessmentResult): number {
  return [null, 'routine', 'urgent'].indexOf(getRequiredUrgency(referralReasons));
}

/**
 * Returns the latest assessment as evaluated for the child's current birth date and sex, if that
 * makes it more urgent, and null otherwise. Only the worker's own correction lowers a result.
 */
export function findRaisedAssessment(
  context: VisitContext,
  today: CalendarDate,
): Assessment | null {
  const latest = getEffectiveAssessments(context.assessments).pop();
  if (!latest) return null;
  const result = evaluateVisit(context, latest, today);
  return rankUrgency(result) > rankUrgency(latest) ? { ...latest, ...result } : null;
}
