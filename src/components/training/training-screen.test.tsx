import { act, screen } from '@testing-library/react-native';

import { LOW_STORAGE_BYTE_COUNT } from '@/services/content/content-downloader';

import { buildLearningContent, buildModule } from '../../../test/factories/learning-content';
import { createTestServices } from '../../../test/jest/create-test-services';
import { startAppWithContent } from '../../../test/jest/start-app-with-content';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

function startAppWithFreeBytes(freeByteCount) {
  const services = createTestServices();
  services.contentFileStore.freeByteCount = freeByteCount;
  return startAppWithContent({ services });
}

test("a module's card counts its finished lessons", async () => {
  const app = await startAppWithContent();
  await app.database.moduleProgress.markLessonDone(app.worker.id, 'arm', 'arm-find');
  app.render('/training');
  expect(await screen.findByLabelText('Measure the arm, 1 of 2 lessons')).toBeVisible();
});

test('before the first sync, Training asks for network', async () => {
  const app = await startAppWithContent();
  await app.database.content.set(null);
  app.render('/training');
  await waitUntilSpoken(app, 'Go where there is network.');
});

test('on low storage a module downloads when asked, and then opens', async () => {
  const app = await startAppWithFreeBytes(LOW_STORAGE_BYTE_COUNT - 1);
  app.render('/training');
  await pressControl('Measure the arm, Not downloaded');
  await pressControl(/^Download/);
  await act(() => app.syncEngine.waitUntilIdle());
  expect(await screen.findByLabelText('Play lesson')).toBeVisible();
});

test('offline, a module that is not downloaded asks for network', async () => {
  const app = await startAppWithFreeBytes(LOW_STORAGE_BYTE_COUNT - 1);
  app.services.network.setConnected(false);
  app.render('/training/arm');
  expect(await screen.findByText('Needs network')).toBeVisible();
});

test('a download on a full phone says so aloud', async () => {
  const app = await startAppWithFreeBytes(0);
  app.render('/training/arm');
  await pressControl(/^Download/);
  await waitUntilSpoken(app, 'The phone is full.');
});

test('removing a module keeps its progress', async () => {
  const app = await startAppWithContent();
  await app.database.moduleProgress.markLessonDone(app.worker.id, 'arm', 'arm-find');
  app.render('/training/arm');
  await pressControl(/^Free/);
  await pressControl('Remove');
  await pressControl(/^Download/);
  await act(() => app.syncEngine.waitUntilIdle());
  expect(await screen.findByLabelText('Find, Done')).toBeVisible();
});

test('a new version keeps the progress of the old one', async () => {
  const app = await startAppWithContent();
  await app.database.moduleProgress.markLessonDone(app.worker.id, 'arm', 'arm-find');
  app.services.fakeApi.updateContent(
    buildLearningContent([buildModule({ version: 2, title: 'New' })]),
  );
  await app.syncEngine.syncNow();
  await app.syncEngine.waitUntilIdle();
  app.render('/training/arm');
  await screen.findByText('New');
  expect(screen.getByLabelText('Find, Done')).toBeVisible();
});

test('an unknown module is not found', async () => {
  (await startAppWithContent()).render('/training/unknown');
  expect(await screen.findByLabelText('Go home')).toBeVisible();
});
