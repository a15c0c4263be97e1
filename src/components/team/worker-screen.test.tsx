import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildWorker } from '../../../test/factories/programme';
import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { buildUnresolvedReferral, buildWorkerSummary } from '../../../test/factories/team';
import { startSupervisorApp } from '../../../test/jest/supervisor-app';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

const worker = buildWorker();
const WORKER_PATH = `/team/workers/${worker.id}`;

async function openWorker(overrides = {}, page = '', replies = {}) {
  const app = await startSupervisorApp([buildWorkerSummary({ worker, ...overrides })], replies);
  app.render(`/team/${worker.id}${page}`);
  await screen.findByText(worker.name);
  return app;
}

describe('worker detail', () => {
  it('shows how long a missed referral has waited', async () => {
    const referral = buildReferral({ createdAt: subDays(new Date(), 3).toISOString() });
    await openWorker({
      unresolvedReferrals: [buildUnresolvedReferral({ referral, state: 'missed' })],
    });

    expect(screen.getByText(/Urgent, missed\s+Waiting 3 days/)).toBeOnTheScreen();
  });

  it('calls the caregiver of a red child who was never referred', async () => {
    const child = buildChild({ name: 'Apio', caregiverPhone: '+256700000009' });
    const app = await openWorker({
      unreferredChildren: [{ child, assessment: buildAssessment({ muacMm: 110 }) }],
    });

    await pressControl(/^Call .*Apio/);

    expect(app.services.dialer.dial).toHaveBeenCalledWith('+256700000009');
  });

  it.each([
    ['Too early to tell', [99, 0, 0, 0, 0, 0, 0, 0, 0, 0]],
    ['Practise together', [50, 0, 0, 0, 0, 50, 0, 0, 0, 0]],
    ['Very careful readings', Array(10).fill(10)],
  ])('words measurement quality as "%s"', async (expectedText, finalDigitCounts) => {
    await openWorker({ finalDigitCounts });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the share of readings taken by camera', async () => {
    await openWorker({ finalDigitCounts: Array(10).fill(4), cameraReadingCount: 10 });

    expect(screen.getByText('25% read by camera')).toBeOnTheScreen();
  });

  it.each([
    ['Sign out the phones', /^Lost phone/, null, `DELETE ${WORKER_PATH}/sessions`],
    ['Deactivate', 'Deactivate worker', null, `POST ${WORKER_PATH}/deactivate`],
    [
      'Reactivate',
      'Reactivate worker',
      '2026-06-01T00:00:00.000Z',
      `POST ${WORKER_PATH}/reactivate`,
    ],
  ])('sends "%s" once it is confirmed', async (confirmLabel, rowLabel, deactivatedAt, route) => {
    const app = await openWorker({ deactivatedAt });

    await pressControl(rowLabel);
    await pressControl(confirmLabel);

    await waitFor(() => expect(app.teamWrites).toEqual([{ route }]));
  });

  it('says that deactivating needs the network', async () => {
    const app = await openWorker();
    await act(async () => app.services.network.setConnected(false));

    await pressControl('Deactivate worker');
    await pressControl('Deactivate');

    await waitUntilSpoken(app, 'This needs the network.');
  });

  it("offers no control over another supervisor's access", async () => {
    await openWorker({ worker: { ...worker, role: 'supervisor' } });

    expect(screen.queryByLabelText(/Sign-in code|Lost phone|Deactivate/)).toBeNull();
  });
});

describe('a sign-in code', () => {
  it('is shown and spoken digit by digit', async () => {
    const app = await openWorker({}, '/code', {
      [`POST ${WORKER_PATH}/sign-in-codes`]: { code: '012345678901' },
    });

    await pressControl('Make a code');

    expect(await screen.findByText('0123')).toBeOnTheScreen();
    await waitUntilSpoken(app, /The code is:\W+0\W+1\W+2\W+3\W+4/);
  });
});

describe('a practical sign-off', () => {
  async function signOffOffline() {
    const app = await openWorker({}, '/sign-off');
    await act(async () => app.services.network.setConnected(false));
    await pressControl(/^Checking for swelling/);
    await pressControl('Yes, sign off');
    await screen.findByText('Waiting to be sent');
    return app;
  }

  it('is queued offline and sent when the network returns', async () => {
    const app = await signOffOffline();

    await act(async () => app.services.network.setConnected(true));

    await screen.findByText(/^Signed off /);
    expect(app.services.fakeApi.records.list('signOff', worker.id)).toMatchObject([
      { skill: 'oedemaCheck', supervisorId: app.worker.id },
    ]);
  });

  it('is not recorded twice', async () => {
    const app = await signOffOffline();

    await pressControl(/^Checking for swelling/);

    await waitUntilSpoken(app, 'already signed off');
    expect(await app.database.signOffs.list()).toHaveLength(1);
  });
});
