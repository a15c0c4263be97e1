import { randomUUID } from 'node:crypto';

import { evaluateAssessment } from '../../domain/assessment-result';
import { toCalendarDate } from '../../domain/calendar-date';
import type { Assessment, Child, Referral } from '../../domain/records';

const DEFAULT_TIMESTAMP = '2026-06-15T09:00:00.000Z';

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: randomUUID(),
    workerId: randomUUID(),
    householdId: randomUUID(),
    villageId: randomUUID(),
    name: 'Akello Mercy',
    nameAudioPath: null,
    sex: 'F',
    birthDate: '2024-10-15',
    ageEstimated: false,
    caregiverName: 'Auma Betty',
    caregiverNameAudioPath: null,
    caregiverPhone: '+256700000001',
    caregiverLanguage: 'en',
    consentAt: DEFAULT_TIMESTAMP,
    photoPath: null,
    careExitReason: null,
    deleted: false,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

/** The result fields follow from the findings unless `overrides` sets them. */
export function buildAssessment(overrides: Partial<Assessment> = {}): Assessment {
  const takenAt = overrides.takenAt ?? DEFAULT_TIMESTAMP;
  const fields = {
    id: randomUUID(),
    childId: randomUUID(),
    workerId: randomUUID(),
    replacesId: null,
    takenAt,
    ageMonths: 20,
    muacMm: 140,
    missingMuacReason: null,
    muacSource: 'manual' as const,
    ocrConfidence: null,
    oedema: false,
    dangerSigns: [],
    weightKg: null,
    heightCm: null,
    updatedAt: takenAt,
    ...overrides,
  };
  return { ...evaluateAssessment(fields, toCalendarDate(takenAt)), ...fields };
}

export function buildReferral(overrides: Partial<Referral> = {}): Referral {
  return {
    id: randomUUID(),
    childId: randomUUID(),
    assessmentId: randomUUID(),
    workerId: randomUUID(),
    centreId: null,
    urgency: 'urgent',
    outcome: null,
    smsState: 'queued',
    reminderSmsState: null,
    smsDropReason: null,
    createdAt: DEFAULT_TIMESTAMP,
    dueBy: '2026-06-16',
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
