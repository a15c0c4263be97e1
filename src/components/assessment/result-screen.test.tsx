import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildReferral } from '../../../test/factories/records';
import {
  answerByPad,
  saveAssessment,
  startAppWithChild,
  TODAY,
} from '../../../test/jest/assessment-actions';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openResult(app, assessment) {
  app.render(`/results/${assessment.id}`);
  await screen.findByText('Next visit');
}

/** Shows today's assessment, after `earlierFields` a month ago when they are given. */
async function showResult(fields, earlierFields) {
  const app = await startAppWithChild();
  if (earlierFields) await app.addAssessment('2026-07-01', earlierFields);
  const assessment = await app.addAssessment(TODAY, fields);
  await openResult(app, assessment);
  return { ...app, assessment };
}

it('speaks the colour, the instruction, the reason, the MUAC and the next visit', async () => {
  const app = await showResult({ muacMm: 112 });

  await waitUntilSpoken(
    app,
    'Red. Take this child to the health centre today. The arm is very thin. Arm size 112 millimetres The next visit is in 2 days',
  );
});

it.each([
  ['a danger sign', { dangerSigns: ['convulsions'] }, 'Go to the health centre today'],
  ['wasting', { referralReasons: ['moderateWasting'] }, 'Go to the health centre this week'],
  ['an age of 60 months', { ageMonths: 60 }, 'Go to the health centre this week'],
])('never shows green for a child with %s', async (_reason, fields, instruction) => {
  await showResult({ muacMm: 140, ...fields });

  expect(screen.queryByText('Green')).toBeNull();
  expect(screen.getByText(instruction)).toBeOnTheScreen();
  expect(screen.getByLabelText('Refer')).toBeOnTheScreen();
});

it('offers no referral for a green result', async () => {
  await showResult({ muacMm: 140 });

  expect(screen.queryByLabelText('Refer')).toBeNull();
});

it('opens the referral form from Refer', async () => {
  const { assessment } = await showResult({ muacMm: 120 });

  await pressControl('Refer');

  expect(screen).toHavePathname(`/refer/${assessment.id}`);
});

it('links to the existing referral instead of offering a second', async () => {
  const app = await startAppWithChild();
  const assessment = await app.addAssessment(TODAY, { muacMm: 112 });
  await app.database.referrals.create(
    buildReferral({ childId: app.child.id, assessmentId: assessment.id }),
  );

  await openResult(app, assessment);

  expect(screen.getByLabelText('See the referral')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Refer')).toBeNull();
});

it("opens the library at the child's age", async () => {
  await showResult({ muacMm: 120 });

  await pressControl('Food ideas');

  expect(screen).toHavePathname('/library');
  expect(screen.getSearchParams()).toMatchObject({ ageMonths: '20' });
});

it('offers no food ideas in place of treatment for a red result', async () => {
  await showResult({ muacMm: 112 });

  expect(screen.queryByLabelText('Food ideas')).toBeNull();
});

it('warns of a decline with feeding advice, and stays green', async () => {
  const app = await showResult({ muacMm: 130 }, { muacMm: 142 });

  expect(screen.getByText('Green')).toBeOnTheScreen();
  expect(screen.getByText('Falling: 12 mm thinner')).toBeOnTheScreen();
  await waitUntilSpoken(app, 'The arm size is falling. Keep breastfeeding.');
});

it('says that treatment goes on when the result closes a referral', async () => {
  const app = await startAppWithChild();
  const origin = await app.addAssessment('2026-07-01', { muacMm: 120 });
  await app.database.referrals.create(
    buildReferral({ childId: app.child.id, assessmentId: origin.id }),
  );

  await openResult(app, await app.addAssessment(TODAY, { muacMm: 128 }));

  await waitUntilSpoken(app, 'Treatment goes on until the health centre ends it.');
});

it('offers neither a referral nor a correction for a replaced result', async () => {
  const app = await startAppWithChild();
  const original = await app.addAssessment(TODAY, { muacMm: 112 });
  await app.addAssessment(TODAY, { muacMm: 142, replacesId: original.id });

  await openResult(app, original);

  expect(screen.getByText(/It no longer counts/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Refer|Correct a mistake)$/)).toBeNull();
});

it('keeps showing a red result when its sync finds the child reassigned', async () => {
  const app = await startAppWithChild();
  await app.syncEngine.waitUntilIdle();
  app.openAssessment();
  await answerByPad('112');
  app.services.fakeApi.records.reassignChild(app.child.id, randomUUID());

  await saveAssessment();
  await act(() => app.syncEngine.waitUntilIdle());

  expect(await screen.findByText(/no longer on your list/)).toBeOnTheScreen();
  expect(screen.getByText('Red')).toBeOnTheScreen();
});
