import { randomUUID } from 'node:crypto';

import type { Assessment, Child, Referral } from '@domain/records';
import type { HealthCentre } from '@domain/team';

import { createTestServices } from './create-test-services';
import { startSignedInApp } from './render-app';
import { TEST_VILLAGE } from '../factories/programme';
import { buildAssessment, buildChild, buildReferral } from '../factories/records';

const KM_PER_DEGREE = 111.195;

/** Returns a centre `distanceKm` north of the test village. */
export function buildCentre(
  name: string,
  distanceKm: number | null,
  services: HealthCentre['services'],
): HealthCentre {
  const position =
    distanceKm === null
      ? { lat: null, lng: null }
      : { lat: TEST_VILLAGE.lat! + distanceKm / KM_PER_DEGREE, lng: TEST_VILLAGE.lng };
  return { id: randomUUID(), name, services, phone: null, ...position };
}

export const HEALTH_POST = buildCentre('Abongo HC II', 2, []);
export const CLINIC = buildCentre('Ogur HC III', 6, ['outpatientCare']);
export const HOSPITAL = buildCentre('Lira Hospital', 30, ['inpatientCare']);

export interface CaseOverrides {
  child?: Partial<Child>;
  /** Red and taken now by default. */
  assessment?: Partial<Assessment>;
  /** Omit for a child with no referral. */
  referral?: Partial<Referral>;
}

/** Starts a signed-in app on 15 June 2026, at local noon. `setTime` moves its clock. */
export async function startReferralApp(centres = [HOSPITAL, CLINIC, HEALTH_POST]) {
  const services = createTestServices();
  const setTime = (localTime: string) => {
    services.clock.now = () => new Date(localTime);
  };
  setTime('2026-06-15T12:00');
  services.fakeApi.updateContent({ centres });
  const app = await startSignedInApp({ services });
  const { database } = app;

  async function seedCase(overrides: CaseOverrides = {}) {
    const workerId = app.worker.id;
    const child = await database.children.save(
      buildChild({ workerId, villageId: TEST_VILLAGE.id, ...overrides.child }),
    );
    const parentIds = { workerId, childId: child.id };
    const takenAt = services.clock.now().toISOString();
    const assessment = await database.assessments.append(
      buildAssessment({ ...parentIds, takenAt, muacMm: 112, ...overrides.assessment }),
    );
    const referral = buildReferral({
      ...parentIds,
      assessmentId: assessment.id,
      centreId: CLINIC.id,
      ...overrides.referral,
    });
    if (overrides.referral) await database.referrals.create(referral);
    await app.syncEngine.waitUntilIdle();
    return { child, assessment, referral };
  }

  return { ...app, seedCase, setTime };
}
