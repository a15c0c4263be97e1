import { eq } from 'drizzle-orm';

import type { CalendarDate } from '@domain/calendar-date';
import type { Child, Referral } from '@domain/records';
import { deriveReferralState, type ReferralState } from '@domain/referral-state';
import { findLatestReferral, isInCare } from '@domain/visits';

import { getSmsTemplates, type SmsTemplates } from './message-templates';
import type { Queryable } from '../database/database';
import { assessments, children, referrals } from '../database/schema/screening';
import { centres, teams, workers } from '../database/schema/teams';
import { loadPackSmsTemplates } from '../languages/pack-store';
import { toTeamDate } from '../team/team-calendar';

/** The current facts that decide whether a referral's messages are sent, and what they say. */
export interface MessageContext {
  referral: Referral;
  referralState: ReferralState;
  /** True when the child is not in care, or the referral is attended, closed or superseded. */
  isCancelled: boolean;
  child: Child;
  centreName: string | null;
  nextVisit: CalendarDate;
  /** In the caregiver's language, or else the worker's. */
  templates: SmsTemplates;
  timeZone: string;
  today: CalendarDate;
}

export async function loadMessageContext(
  database: Queryable,
  referralId: string,
  now: Date,
): Promise<MessageContext> {
  const [row] = await database
    .select({
      referral: referrals,
      child: children,
      centreName: centres.name,
      nextVisit: assessments.nextVisit,
      workerLanguage: workers.language,
      timeZone: teams.timeZone,
    })
    .from(referrals)
    .innerJoin(children, eq(children.id, referrals.childId))
    .innerJoin(assessments, eq(assessments.id, referrals.assessmentId))
    .innerJoin(workers, eq(workers.id, referrals.ownerId))
    .innerJoin(teams, eq(teams.id, workers.teamId))
    .leftJoin(centres, eq(centres.id, referrals.centreId))
    .where(eq(referrals.id, referralId));
  if (!row) throw new Error(`referralId ${referralId} does not exist`);

  const childId = row.child.id;
  const history = await database.select().from(assessments).where(eq(assessments.childId, childId));
  const childReferrals = await database
    .select({ id: referrals.id, createdAt: referrals.createdAt })
    .from(referrals)
    .where(eq(referrals.childId, childId));

  const today = toTeamDate(now, row.timeZone);
  const referralState = deriveReferralState(row.referral, history, today);
  const isCancelled =
    !isInCare(row.child) ||
    referralState === 'attended' ||
    referralState === 'closed' ||
    findLatestReferral(childReferrals)?.id !== referralId;
  const languages = [row.child.caregiverLanguage, row.workerLanguage];
  const templates = getSmsTemplates(languages, await loadPackSmsTemplates(database, languages));
  return { ...row, templates, referralState, isCancelled, today };
}
