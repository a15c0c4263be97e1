import { fireEvent, screen } from '@testing-library/react-native';

import type { Assessment, Child } from '@domain/records';

import { createTestServices } from './create-test-services';
import { startSignedInApp } from './render-app';
import { pressControl } from './user-actions';
import { TEST_VILLAGE } from '../factories/programme';
import { buildAssessment, buildChild } from '../factories/records';

/** A signed-in app on 2026-06-15, offline after its first sync, with functions that seed it. */
export async function startChildrenApp(villages = [TEST_VILLAGE]) {
  const services = createTestServices();
  services.clock.now = () => new Date(2026, 5, 15, 12);
  services.fakeApi.updateContent({ villages });
  const app = await startSignedInApp({ services });
  services.network.setConnected(false);
  const workerId = app.worker.id;
  return {
    ...app,
    addChild: (overrides: Partial<Child> = {}) =>
      app.database.children.save(
        buildChild({ workerId, villageId: TEST_VILLAGE.id, ...overrides }),
      ),
    addAssessment: (child: Child, overrides: Partial<Assessment> = {}) =>
      app.database.assessments.append(
        buildAssessment({ workerId, childId: child.id, ...overrides }),
      ),
  };
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** What a worker enters on each screen of the form for a girl of 20 months with no phone. */
const ANSWERS = {
  photo: () => pressControl('Next'),
  async name() {
    await typeText('Child’s name', 'Akello Mercy');
    await pressControl('Next');
  },
  async sex() {
    await pressControl('Girl');
    await pressControl('Next');
  },
  async birth() {
    await pressControl('One year more');
    for (let month = 0; month < 8; month += 1) await pressControl('One month more');
    await pressControl('Next');
  },
  async caregiver() {
    await typeText('Caregiver’s name', 'Auma Betty');
    await pressControl('Next');
  },
  phone: () => pressControl('No phone'),
  consent: () => pressControl('Agrees'),
};

type StepName = keyof typeof ANSWERS;

/** Answers the steps from `firstStep` to `lastStep`, both included. */
export async function answerSteps(firstStep: StepName, lastStep: StepName): Promise<void> {
  const steps = Object.keys(ANSWERS) as StepName[];
  for (const step of steps.slice(steps.indexOf(firstStep), steps.indexOf(lastStep) + 1)) {
    await ANSWERS[step]();
  }
}
