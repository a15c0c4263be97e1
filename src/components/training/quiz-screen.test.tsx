import { act, screen, waitFor } from '@testing-library/react-native';

import { startAppWithContent } from '../../../test/jest/start-app-with-content';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openQuiz() {
  const app = await startAppWithContent();
  app.render('/training/arm');
  await pressControl(/^Picture quiz/);
  await screen.findByText('Question 1?');
  return app;
}

async function chooseAnswer(option) {
  await pressControl(`The ${option} answer`);
  await pressControl('Check');
}

async function answerQuiz(correctCount) {
  for (let index = 0; index < 5; index += 1) {
    await chooseAnswer(index < correctCount ? 'right' : 'wrong');
    await pressControl('Next');
  }
}

afterEach(() => jest.restoreAllMocks());

test('the question is spoken', async () => {
  const app = await openQuiz();
  await waitFor(() => expect(app.getPlayedPaths()).toContain('audio/question-1.mp3'));
});

test('touching an option speaks it', async () => {
  const app = await openQuiz();
  await pressControl('The other answer');
  await waitFor(() => expect(app.getPlayedPaths().at(-1)).toBe('audio/other.mp3'));
});

test('a wrong answer is followed by the right one and its explanation', async () => {
  const app = await openQuiz();
  await chooseAnswer('wrong');
  await waitFor(() =>
    expect(app.getPlayedPaths().slice(-2)).toEqual(['audio/right.mp3', 'audio/explanation-1.mp3']),
  );
});

test('the options are shuffled', async () => {
  let randomValue = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => (randomValue *= 0.999));
  await openQuiz();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('The other answer');
});

test('an attempt stores the unshuffled indexes and its score', async () => {
  const app = await openQuiz();
  await answerQuiz(4);
  await screen.findByText('Well done. You know this topic.');
  expect(await app.database.quizAttempts.list()).toMatchObject([
    { moduleId: 'arm', moduleVersion: 1, answers: [1, 1, 1, 1, 0], score: 80 },
  ]);
});

test('a worse retry shows the best score', async () => {
  await openQuiz();
  await answerQuiz(3);
  await pressControl('Try again');
  await answerQuiz(1);
  await screen.findByText('1 of 5');
  expect(await screen.findByText('Best score 60%')).toBeVisible();
});

test('leaving the quiz does not take back an answer', async () => {
  await openQuiz();
  await chooseAnswer('wrong');
  await pressControl('Back');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressControl(/^Picture quiz/);
  expect(await screen.findByText('Question 2?')).toBeVisible();
});

test('an attempt that could not be saved is saved by the next press', async () => {
  const app = await openQuiz();
  app.services.sqlite.isStorageFull = true;
  await answerQuiz(5);
  await waitUntilSpoken(app, 'The phone is full.');
  app.services.sqlite.isStorageFull = false;
  await pressControl('Next');
  await screen.findByText('5 of 5');
  expect(await app.database.quizAttempts.list()).toHaveLength(1);
});
