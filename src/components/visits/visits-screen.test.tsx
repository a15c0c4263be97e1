import { act, screen } from '@testing-library/react-native';

import { startReferralApp } from '../../../test/jest/referral-scenario';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

const buildGreenCase = (name, nextVisit) => ({
  child: { name },
  assessment: { muacMm: 140, nextVisit },
});

async function openVisits(...cases) {
  const app = await startReferralApp();
  const records = [];
  for (const overrides of cases) records.push(await app.seedCase(overrides));
  app.render('/visits');
  return { app, ...records[0] };
}

it('groups the children, most pressing first', async () => {
  await openVisits(
    buildGreenCase('Child E', '2026-06-20'),
    buildGreenCase('Child D', '2026-06-15'),
    buildGreenCase('Child C', '2026-06-10'),
    { child: { name: 'Child B' }, referral: {} },
    { child: { name: 'Child A' } },
    buildGreenCase('Child F', '2026-07-15'),
  );

  const texts = await screen.findAllByText(
    /^(Child .|Needs referral|Urgent|Overdue|Today|This week)$/,
  );

  expect(texts.map(({ props }) => props.children).join(', ')).toBe(
    'Needs referral, Child A, Urgent, Child B, Overdue, Child C, Today, Child D, This week, Child E',
  );
});

it('opens the referral form for a child who needs one', async () => {
  const { assessment } = await openVisits({});
  await pressControl(/^Akello Mercy/);
  expect(screen).toHavePathname(`/refer/${assessment.id}`);
});

it("calls the caregiver's number", async () => {
  const { app } = await openVisits({});
  await pressControl('Call Auma Betty');
  expect(app.services.dialer.dial).toHaveBeenCalledWith('+256700000001');
});

it('says so when the caregiver has no number', async () => {
  const { app } = await openVisits({ child: { caregiverPhone: null } });
  await pressControl('No phone number for Auma Betty');
  await waitUntilSpoken(app, 'There is no phone number');
});

it('moves a visit to overdue at midnight', async () => {
  const { app } = await openVisits(buildGreenCase('Child A', '2026-06-15'));
  await screen.findByText('Today');

  app.setTime('2026-06-16T00:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

it('has no visit for a child who died, after dueBy passes', async () => {
  await openVisits({ child: { careExitReason: 'died' }, referral: { dueBy: '2026-06-10' } });
  expect(await screen.findByText('No visits this week')).toBeOnTheScreen();
});

it('keeps the visit of a child who has turned 60 months', async () => {
  await openVisits({ child: { birthDate: '2021-06-01' }, referral: {} });
  expect(await screen.findByText('Akello Mercy')).toBeOnTheScreen();
});
