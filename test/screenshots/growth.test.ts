import { subDays } from 'date-fns/subDays';

import { saveGrowthStandards } from '../../server/src/content/content-changes';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { buildGrowthStandards } from '../factories/growth-standards';

const TOO_THIN = { muacMm: null, missingMuacReason: 'tooThin' };

/** Each visit is the number of days ago and its findings. */
const HISTORIES = {
  empty: [],
  'one-point': [[0, { muacMm: 132 }]],
  'two-points': [
    [30, { muacMm: 128 }],
    [0, { muacMm: 121 }],
  ],
  'same-day': [
    [0.1, { muacMm: 138 }],
    [0, { muacMm: 113 }],
  ],
  limits: [
    [120, { muacMm: 250 }],
    [60, { muacMm: 70 }],
    [0, TOO_THIN],
  ],
  'sixty-points': Array.from({ length: 60 }, (_, index) => [
    (59 - index) * 14,
    { muacMm: Math.round(120 + index / 2 + 9 * Math.sin(index / 4)) },
  ]),
  recovery: [
    [180, { muacMm: 134, weightKg: 12.1 }],
    [150, { muacMm: 127, weightKg: 11.2 }],
    [120, { muacMm: 119, weightKg: 10.1 }],
    [100, { muacMm: 111, weightKg: 9.4, oedema: true }],
    [70, { muacMm: 118, weightKg: 9.9, heightCm: 90 }],
    [35, { muacMm: 126, weightKg: 11.4 }],
    [0, { muacMm: 133, weightKg: 12.6, heightCm: 92.5 }],
  ],
};

test('the growth chart in every state', async ({ phone, worker, server }) => {
  await saveGrowthStandards(server.database, buildGrowthStandards());
  const childIds = {};
  for (const [name, visits] of Object.entries(HISTORIES)) {
    const child = worker.buildChild({ birthDate: '2023-06-01' });
    const assessments = visits.map(([dayCount, findings]) =>
      worker.buildAssessment(child, {
        takenAt: subDays(server.clock.now(), dayCount).toISOString(),
        ...findings,
      }),
    );
    const referrals = assessments
      .filter(({ oedema }) => oedema)
      .map((assessment) => worker.buildReferral(assessment));
    await worker.client.push({ child: [child], assessment: assessments, referral: referrals });
    childIds[name] = child.id;
  }
  await phone.signIn(worker);

  for (const [name, childId] of Object.entries(childIds)) {
    await phone.navigate(`/children/${childId}/growth`);
    await captureScreenshot(phone, `growth-${name}`);
  }
  await phone.tap('Weight', 'Earlier visit');
  await captureScreenshot(phone, 'growth-weight');
  await phone.tap('Height');
  await captureScreenshot(phone, 'growth-height');
});
