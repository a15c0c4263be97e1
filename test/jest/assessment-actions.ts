import { screen } from '@testing-library/react-native';

import { toCalendarDate } from '@domain/calendar-date';
import { estimateBirthDate } from '@domain/child-age';
import type { Assessment, Child } from '@domain/records';

import { createTestServices } from './create-test-services';
import { startSignedInApp } from './render-app';
import { pressControl, pressDigits } from './user-actions';
import { TEST_VILLAGE } from '../factories/programme';
import { buildAssessment, buildChild } from '../factories/records';

export const TODAY = '2026-08-01';

/** Starts the app at noon on `today` with one child, who is 20 months old unless `child` differs. */
export async function startAppWithChild({
  today = TODAY,
  child: overrides = {} as Partial<Child>,
} = {}) {
  const services = createTestServices();
  const setToday = (date: string) => void (services.clock.now = () => new Date(`${date}T12:00:00`));
  setToday(today);
  const app = await startSignedInApp({ services });
  const child = buildChild({
    workerId: app.worker.id,
    villageId: TEST_VILLAGE.id,
    birthDate: estimateBirthDate(20, toCalendarDate(services.clock.now())),
    ...overrides,
  });
  await app.database.children.save(child);

  return {
    ...app,
    child,
    setToday,
    openAssessment: () => app.render(`/assess/${child.id}`),
    listAssessments: () => app.database.assessments.listByChild(child.id),
    addAssessment: (date: string, fields: Partial<Assessment>) =>
      app.database.assessments.append(
        buildAssessment({
          childId: child.id,
          workerId: app.worker.id,
          takenAt: new Date(`${date}T09:00:00`).toISOString(),
          ...fields,
        }),
      ),
  };
}

/** Answers that there is no oedema and no danger sign. */
export async function answerNoSigns(): Promise<void> {
  await pressControl('No');
  await pressControl('None of these');
}

/** Presses the pad's keys for `text`, then Next. */
export async function submitNumber(text: string): Promise<void> {
  for (const key of text) await (key === '.' ? pressControl('Point') : pressDigits(key));
  await pressControl('Next');
}

/** Goes from the first step to the last, typing `muacText`. */
export async function answerByPad(muacText: string): Promise<void> {
  await answerNoSigns();
  await pressControl('Type the number');
  await submitNumber(muacText);
}

export async function saveAssessment(): Promise<void> {
  await pressControl('Save');
  await screen.findByText('Next visit');
}
