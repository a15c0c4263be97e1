import { centres } from '../../server/src/database/schema/teams';
import { pushCase } from '../../server/test/referral-cases';
import { seedCentre } from '../../server/test/seeds';
import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';

const LONG_NAME = 'Nakimuli-Ssebugwawo Immaculate Josephine';
const buildPastReferral = (centreId, overrides = {}) => ({
  assessment: { takenAt: '2026-06-10T09:00:00.000Z' },
  referral: {
    centreId,
    createdAt: '2026-06-10T09:05:00.000Z',
    dueBy: '2026-06-11',
    smsState: 'delivered',
    reminderSmsState: 'sent',
    ...overrides,
  },
});

async function seedCentres({ database }, { team }) {
  for (const centre of [
    { name: 'Bar Dege HC II', lat: 2.78, lng: 32.3, services: [] },
    { name: 'Aywee HC III', lat: 2.72, services: ['outpatientCare', 'supplementaryFeeding'] },
    { name: 'Gulu Regional Referral Hospital', lat: 2.95, services: ['inpatientCare'] },
    { name: 'Koro HC III', lat: null, lng: null, services: null },
  ]) {
    await seedCentre(database, { teamId: team.id, ...centre });
  }
}

async function openForm(phone, worker, overrides = {}) {
  const { assessment } = await pushCase(worker, overrides);
  await phone.signIn(worker);
  await phone.navigate(`/refer/${assessment.id}`);
  await phone.getControl('Save referral').waitFor();
}

test('an urgent referral, saved offline', async ({ phone, worker, server, staff }) => {
  await seedCentres(server, staff);
  await openForm(phone, worker);
  await captureScreenshot(phone, 'refer-urgent');
  await phone.tap(/^Koro HC III/);
  await captureScreenshot(phone, 'refer-unknown-centre');
  await phone.setOnline(false);
  await phone.tap('Save referral');
  await phone.getText('SMS waiting').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'refer-saved-offline');
});

test('a routine referral with no phone', async ({ phone, worker, server, staff }) => {
  await seedCentres(server, staff);
  await openForm(phone, worker, {
    child: { name: LONG_NAME, caregiverPhone: null },
    assessment: { muacMm: 120 },
  });
  await captureScreenshot(phone, 'refer-routine');
  await phone.tap('Save referral');
  await phone.getControl(/^Referral, /).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'refer-saved-no-phone');
});

test('a referral with no centres listed', async ({ phone, worker, server }) => {
  await server.database.delete(centres);
  await openForm(phone, worker);
  await captureScreenshot(phone, 'refer-no-centres');
});

test('the referral card', async ({ phone, worker, staff }) => {
  const centreId = staff.centre.id;
  const cases = {
    open: await pushCase(worker, { referral: { centreId, smsState: 'delivered' } }),
    'sms-failed': await pushCase(worker, {
      child: { name: LONG_NAME },
      assessment: { oedema: true, dangerSigns: ['cannotFeed'], weightKg: 7.2, heightCm: 78.5 },
      referral: { centreId, smsState: 'failed', smsDropReason: 'undelivered' },
    }),
    missed: await pushCase(worker, buildPastReferral(centreId)),
    attended: await pushCase(worker, buildPastReferral(centreId, { outcome: 'attended' })),
    closed: await pushCase(worker, buildPastReferral(centreId, { outcome: 'attended' })),
  };
  await worker.client.push({ assessment: [worker.buildAssessment(cases.closed.child)] });
  await phone.signIn(worker);

  for (const [name, { referral }] of Object.entries(cases)) {
    await phone.navigate(`/referrals/${referral.id}`);
    await phone.getText('Referred by').waitFor();
    await captureScreenshot(phone, `referral-${name}`);
    if (name === 'sms-failed' || name === 'missed') {
      await phone.getControl('Refer again').scrollIntoViewIfNeeded();
      await captureScreenshot(phone, `referral-${name}-end`);
    }
    await phone.tap('Back');
  }
});

test('visits', async ({ phone, worker, staff }) => {
  await phone.signIn(worker);
  await phone.navigate('/visits');
  await phone.getText('No visits this week').waitFor();
  await captureScreenshot(phone, 'visits-empty');

  const buildGreenCase = (child, nextVisit) => ({ child, assessment: { muacMm: 138, nextVisit } });
  for (const overrides of [
    { child: { name: 'Okot Brian', sex: 'M' } },
    { child: { name: 'Akello Mercy' }, ...buildPastReferral(staff.centre.id) },
    buildGreenCase({ name: LONG_NAME, caregiverPhone: null }, '2026-06-09'),
    buildGreenCase({ name: 'Opio Daniel', sex: 'M' }, '2026-06-15'),
    {
      child: { name: 'Aber Joy' },
      assessment: { takenAt: '2026-06-04T09:00:00.000Z', muacMm: 121 },
      referral: buildPastReferral(staff.centre.id, { urgency: 'routine', outcome: 'attended' })
        .referral,
    },
  ]) {
    await pushCase(worker, overrides);
  }
  await worker.client.push({ child: [worker.buildChild({ name: 'Lamwaka Faith' })] });
  await phone.sync();
  await phone.getText('Okot Brian').waitFor();
  await captureScreenshot(phone, 'visits');
  await phone.getText('Lamwaka Faith').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'visits-end');
});

test('leaving care', async ({ phone, worker }) => {
  const { child } = await pushCase(worker);
  await phone.signIn(worker);
  await phone.navigate(`/children/${child.id}`);
  await phone.tap('Stop visits', 'Has died');
  await captureScreenshot(phone, 'leave-care');
  await phone.tap('Next');
  await captureScreenshot(phone, 'leave-care-confirm');
  await phone.tap('Stop visits');
  await phone.getControl('Edit').waitFor();
  await phone.tap('Start visits again');
  await phone.getText('If this was a mistake').waitFor();
  await captureScreenshot(phone, 'leave-care-resume');
});
