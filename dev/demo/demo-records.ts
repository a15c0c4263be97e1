import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '@domain/calendar-date';
import { calculateAgeMonths, estimateBirthDate } from '@domain/child-age';
import type { Assessment, Child, Referral, Sex } from '@domain/records';
import { calculateDueBy } from '@domain/referral-state';

import { DEMO_CENTRES, DEMO_VILLAGES } from './demo-team';
import { buildAssessment, buildChild, buildReferral } from '../../test/factories/records';

const VISIT_INTERVAL_DAYS = 30;

/** Name, sex, age in months, monthly MUAC values, days since the last visit, and whether referred. */
const HISTORIES: [string, Sex, number, number[], number, boolean][] = [
  ['Akello Mercy', 'F', 20, [131, 127, 121, 112], 1, true],
  ['Ocen Brian', 'M', 14, [133, 128, 120], 3, false],
  ['Lamaro Faith', 'F', 31, [139, 141, 144, 146, 149], 34, false],
  ['Okot Daniel', 'M', 26, [148, 145, 140, 135], 30, false],
  ['Auma Patience', 'F', 11, [113, 118, 124, 129], 26, false],
  ['Odong Isaac', 'M', 42, [150, 152, 155], 8, false],
  ['Adoch Gloria', 'F', 18, [126, 122], 12, true],
  ['Komakech Peter', 'M', 53, [158, 160], 15, false],
  ['Apiyo Sharon', 'F', 8, [134], 5, false],
  ['Rubangakene Emmanuel', 'M', 7, [], 0, false],
];

export interface DemoRecords {
  child: Child[];
  assessment: Assessment[];
  referral: Referral[];
}

/** Returns the first `childCount` histories, dated relative to `now`. */
export function buildDemoRecords(workerId: string, childCount: number, now: Date): DemoRecords {
  const records: DemoRecords = { child: [], assessment: [], referral: [] };
  HISTORIES.slice(0, childCount).forEach(
    ([name, sex, ageMonths, muacValues, elapsedDays, isReferred], childIndex) => {
      const child = buildChild({
        workerId,
        name,
        sex,
        birthDate: estimateBirthDate(ageMonths, toCalendarDate(now)),
        villageId: DEMO_VILLAGES[childIndex % DEMO_VILLAGES.length]!.id,
        caregiverName: `Mama ${name.split(' ')[1]}`,
        caregiverPhone: `+25670000010${childIndex}`,
      });
      const assessments = muacValues.map((muacMm, visitIndex) => {
        const takenAt = subDays(
          now,
          elapsedDays + (muacValues.length - 1 - visitIndex) * VISIT_INTERVAL_DAYS,
        );
        const visitAgeMonths = calculateAgeMonths(child.birthDate, toCalendarDate(takenAt));
        const weightKg = Number((((7 + visitAgeMonths / 5) * muacMm) / 145).toFixed(1));
        return buildAssessment({
          workerId,
          childId: child.id,
          takenAt: takenAt.toISOString(),
          ageMonths: visitAgeMonths,
          muacMm,
          weightKg,
        });
      });
      records.child.push(child);
      records.assessment.push(...assessments);

      const latest = assessments.at(-1);
      if (!latest || !isReferred) return;
      const urgency = latest.status === 'red' ? 'urgent' : 'routine';
      records.referral.push(
        buildReferral({
          workerId,
          childId: child.id,
          assessmentId: latest.id,
          centreId: DEMO_CENTRES[0]!.id,
          urgency,
          smsState: 'delivered',
          createdAt: latest.takenAt,
          updatedAt: latest.takenAt,
          dueBy: calculateDueBy(urgency, toCalendarDate(latest.takenAt)),
        }),
      );
    },
  );
  return records;
}
