import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { CERTIFICATION_KEY } from '@/services/database/pull-store';

import { buildModule } from '../../../test/factories/learning-content';
import { buildCertification } from '../../../test/factories/team';
import { startSignedInApp } from '../../../test/jest/render-app';
import { waitUntilSpoken } from '../../../test/jest/user-actions';

const MODULES = [
  buildModule({ id: 'arm', title: 'Measuring', isCore: true }),
  buildModule({ id: 'feeding', title: 'Feeding', isCore: true }),
  buildModule({ id: 'hygiene', title: 'Hygiene', isCore: false }),
];

/** Opens the screen offline, so that the phone alone decides the state. */
async function openCertificate(overrides) {
  const app = await startSignedInApp();
  app.services.network.setConnected(false);
  await app.database.content.set({ ...(await app.database.content.get()), modules: MODULES });
  await app.database.values.set(CERTIFICATION_KEY, buildCertification(overrides));
  app.render('/certificate');
  await screen.findByText(app.worker.name);
  return app;
}

const buildAward = (remainingDays) => ({
  level: 'certified',
  awardedAt: addDays(new Date(), remainingDays - 365).toISOString(),
  expiresAt: addDays(new Date(), remainingDays).toISOString(),
});

const TRAINEE = {
  passedModuleIds: ['arm', 'hygiene'],
  signedOffSkills: ['referral'],
  assessmentCount: 4,
};

describe('the certificate screen', () => {
  it('shows a ring for core modules, skills and assessments', async () => {
    await openCertificate(TRAINEE);

    for (const label of ['Topics: 1 of 2', 'Skills: 1 of 3', 'Measured: 4 of 10']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('speaks what remains', async () => {
    const app = await openCertificate(TRAINEE);

    await waitUntilSpoken(app, /to pass: 1.*supervisor: 2.*to take: 6/);
  });

  it('leads to an assessment once the modules are passed', async () => {
    await openCertificate({ passedModuleIds: ['arm', 'feeding'] });

    expect(screen.getByLabelText('Measure a child')).toBeOnTheScreen();
  });

  it('shows a valid award with full rings, although no evidence follows it', async () => {
    await openCertificate(buildAward(200));

    expect(screen.getByText('Certified')).toBeOnTheScreen();
    expect(screen.getByLabelText('Measured: 10 of 10')).toBeOnTheScreen();
  });

  it('shows what a renewal needs when the award ends soon', async () => {
    await openCertificate(buildAward(10));

    expect(screen.getByText(/ends soon/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Measured: 0 of 10')).toBeOnTheScreen();
  });

  it('shows an award that expired since the last sync as expired', async () => {
    await openCertificate(buildAward(-1));

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('asks for the network before the first sync', async () => {
    const app = await startSignedInApp();
    app.services.network.setConnected(false);
    await app.database.content.set(null);
    app.render('/certificate');

    expect(await screen.findByText(/to see your certificate/)).toBeOnTheScreen();
  });
});
