import { act, screen } from '@testing-library/react-native';

import { startAppWithContent } from '../../../test/jest/start-app-with-content';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function openLesson() {
  const app = await startAppWithContent();
  app.services.network.setConnected(false);
  app.render('/training/arm');
  await pressControl('Play lesson');
  await screen.findByText('Find 1');
  const playTo = (positionSec) => act(async () => app.getNarration().onPosition(positionSec));
  return { ...app, playTo };
}

test('a lesson starts playing its downloaded audio', async () => {
  const app = await openLesson();
  expect(app.getContentPath(app.getNarration().uri)).toBe('audio/arm-find.mp3');
  expect(app.getNarration().signal.aborted).toBe(false);
});

test('the caption follows the audio', async () => {
  await (await openLesson()).playTo(21);
  expect(screen.getByText('Find 2')).toBeVisible();
});

test('Next plays from the start of the next caption', async () => {
  const app = await openLesson();
  await pressControl('Next');
  expect(app.getNarration().startSec).toBe(20);
});

test('playing after a pause continues from the same second', async () => {
  const app = await openLesson();
  await app.playTo(7);
  await pressControl('Pause');
  await pressControl('Play');
  expect(app.getNarration().startSec).toBe(7);
});

test('the speaker button pauses the lesson', async () => {
  const app = await openLesson();
  await pressControl('Listen');
  expect(app.getNarration().signal.aborted).toBe(true);
});

test('a lesson that was left resumes at its caption', async () => {
  const app = await openLesson();
  await app.playTo(45);
  await pressControl('Back');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressControl('Play lesson');
  await screen.findByText('Find 3');
  expect(app.getNarration().startSec).toBe(40);
});

test('leaving a lesson stops it and does not mark it done', async () => {
  const app = await openLesson();
  await pressControl('Back');
  expect(app.getNarration().signal.aborted).toBe(true);
  expect(await app.database.moduleProgress.list()).toEqual([]);
});

test('the end of the audio marks the lesson done', async () => {
  const app = await openLesson();
  await act(async () => app.getNarration().finish());
  await screen.findByText('Lesson finished');
  expect(await app.database.moduleProgress.list()).toMatchObject([{ lessonsDone: ['arm-find'] }]);
});

test('audio that cannot play is reported aloud', async () => {
  const app = await openLesson();
  await act(async () => app.getNarration().fail(new Error('Decoder error')));
  await waitUntilSpoken(app, 'The sound could not play.');
});
