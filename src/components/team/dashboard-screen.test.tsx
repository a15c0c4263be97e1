import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { TEAM_COPY_KEY } from '@/services/team/team-copy';

import { buildWorker } from '../../../test/factories/programme';
import { buildUnresolvedReferral, buildWorkerSummary } from '../../../test/factories/team';
import { startSignedInApp } from '../../../test/jest/render-app';
import { startSupervisorApp } from '../../../test/jest/supervisor-app';
import { pressControl } from '../../../test/jest/user-actions';

const onTrack = buildWorkerSummary({
  worker: buildWorker({ name: 'Adong Grace' }),
  monthAssessmentCount: 30,
});
const needsHelp = buildWorkerSummary({
  worker: buildWorker({ name: 'Ocen Paul' }),
  monthAssessmentCount: 4,
  unresolvedReferrals: [buildUnresolvedReferral()],
});

describe('the team dashboard', () => {
  it('lists the worker who needs help first, with each figure', async () => {
    (await startSupervisorApp([onTrack, needsHelp])).render('/team');

    const cards = await screen.findAllByLabelText(/Synced today$/);

    expect(cards[0]).toHaveAccessibleName(
      'Ocen Paul, 1 urgent referral open, 4 this month, Beginner, Synced today',
    );
  });

  it("speaks the team's totals", async () => {
    const app = await startSupervisorApp([onTrack, needsHelp]);
    app.render('/team');

    await screen.findByText('Ocen Paul');

    expect(app.getSpokenText()).toMatch(/this month: 34.*still open: 1/);
  });

  it('shows the last copy offline, with its age', async () => {
    const app = await startSupervisorApp([]);
    const serverTime = subDays(new Date(), 3).toISOString();
    await app.database.values.set(TEAM_COPY_KEY, { serverTime, workers: [onTrack] });
    app.services.network.setConnected(false);
    app.render('/team');

    await screen.findByText('No network');

    expect(screen.getByText(/^Figures from 3 days ago/)).toBeOnTheScreen();
    expect(screen.getByText('Adong Grace')).toBeOnTheScreen();
  });

  it('loads on a retry after a first visit offline', async () => {
    const app = await startSupervisorApp([onTrack]);
    const connection = jest.spyOn(app.services.network, 'isConnected').mockResolvedValue(false);
    app.render('/team');
    await screen.findByText('No network');

    connection.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByText('Adong Grace')).toBeOnTheScreen();
  });

  it('offers a sign-in when the session was revoked', async () => {
    const app = await startSignedInApp({ worker: buildWorker({ role: 'supervisor' }) });
    app.services.fakeApi.revokeSessions();
    app.render('/team');

    expect(await screen.findByLabelText('Sign in again')).toBeOnTheScreen();
  });

  it('invites the supervisor to add the first worker', async () => {
    (await startSupervisorApp([])).render('/team');

    expect(await screen.findByText('No workers yet')).toBeOnTheScreen();
  });

  it('does not exist for a worker', async () => {
    (await startSignedInApp()).render('/team');

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});
