import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { en } from '@/locales/en';
import type { SessionPhase } from '@/stores/session-store';

import { buildLearningContent } from '../../../test/factories/learning-content';
import { buildWorker, TEST_VILLAGE } from '../../../test/factories/programme';
import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { createTestServices } from '../../../test/jest/create-test-services';
import { startSignedInApp } from '../../../test/jest/render-app';

/** Read from the directory, so that a new route is tested without being listed. */
const ROUTES = readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replaceAll(sep, '/')}`.replace(/\/\(worker\)|(\/index)?\.tsx$/g, ''))
  .map((route) => route || '/');

/** Every other route opens while the app is unlocked. */
const PHASES_BY_ROUTE: Record<string, SessionPhase> = {
  '/sign-in': 'signedOut',
  '/code': 'signedOut',
  '/pin-setup': 'needsPin',
  '/unlock': 'locked',
  '/unreadable': 'unreadable',
};

/** Starts a supervisor's app that has a record for each route parameter. */
async function startAppWithRecords() {
  const services = createTestServices();
  const content = buildLearningContent();
  const teammate = buildWorker();
  services.fakeApi.updateContent(content);
  services.fakeApi.workers.set(teammate.id, teammate);
  const app = await startSignedInApp({ services, worker: buildWorker({ role: 'supervisor' }) });

  const workerId = app.worker.id;
  const child = buildChild({ workerId, villageId: TEST_VILLAGE.id });
  const assessment = buildAssessment({ workerId, childId: child.id, muacMm: 112 });
  const referral = buildReferral({ workerId, childId: child.id, assessmentId: assessment.id });
  await app.database.children.save(child);
  await app.database.assessments.append(assessment);
  await app.database.referrals.create(referral);
  // A sync in the middle of a test would render outside `act`.
  await app.syncEngine.stop();

  const parameters: Record<string, string> = {
    childId: child.id,
    assessmentId: assessment.id,
    referralId: referral.id,
    workerId: teammate.id,
    moduleId: content.modules[0]!.id,
    lessonId: content.modules[0]!.lessons[0]!.id,
    itemId: content.library[0]!.id,
  };
  return { ...app, parameters };
}

test.each(ROUTES)('%s has a speaker button that speaks', async (route) => {
  const app = await startAppWithRecords();
  const { speech, audioPlayer } = app.services;
  const countOutputs = () => speech.spokenTexts.length + audioPlayer.playedSources.length;
  app.languageStore.setState({ isAutoplayEnabled: false });
  app.sessionStore.setState({ phase: PHASES_BY_ROUTE[route] ?? 'unlocked' });
  const url = route.replace(/\[(\w+)\]/g, (_match, name) => app.parameters[name]!);
  app.render(url);
  await screen.findAllByLabelText(en.common.listen);
  await waitFor(() => expect(screen.queryByLabelText(en.common.loading)).toBeNull());

  const outputCount = countOutputs();
  // A screen may have no prompt until its data has loaded, so the press is repeated.
  await waitFor(() => {
    // The header's button comes before those of list rows.
    fireEvent.press(screen.getAllByLabelText(en.common.listen)[0]!);
    expect(countOutputs()).toBeGreaterThan(outputCount);
  });

  expect(app.getSpokenText()).not.toContain(en.common.voice.error);
  if (route === '/+not-found') return;
  expect(screen).toHavePathname(url);
  expect(app.getSpokenText()).not.toContain(en.common.voice.notFound);
});
