import { captureScreenshot } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';
import { answerQuiz, setFreeByteCount } from '../browser/training-actions';

test('modules, a lesson and a quiz', async ({ phone, worker, server }) => {
  const module = server.content.modules[1]!;
  await phone.signIn(worker);
  await phone.sync();
  await phone.navigate('/training');
  await phone.getText(module.title).waitFor();
  await captureScreenshot(phone, 'training-list');
  await phone.tap(new RegExp(`^${module.title}`));
  await captureScreenshot(phone, 'training-module');

  await phone.tap('Play lesson', 'Pause');
  await captureScreenshot(phone, 'training-lesson');
  await phone.tap('Next', 'Next', 'Pause');
  await captureScreenshot(phone, 'training-lesson-warning');
  await phone.tap('Next', 'Next', 'Next', 'Done');
  await phone.getControl('Next lesson').waitFor();
  await captureScreenshot(phone, 'training-lesson-done');

  await phone.tap('Back', /^Picture quiz/, 'On the wrist');
  await captureScreenshot(phone, 'training-quiz-question');
  await phone.tap('Check');
  await captureScreenshot(phone, 'training-quiz-wrong');
  await phone.tap('Next', 'Flat on the skin', 'Check');
  await captureScreenshot(phone, 'training-quiz-correct');
  await phone.tap('Next');
  await answerQuiz(phone, module, { startIndex: 2, wrongCount: 1 });
  await phone.getControl('Try again').waitFor();
  await captureScreenshot(phone, 'training-quiz-failed');
  await phone.tap('Try again');
  await answerQuiz(phone, module, { wrongCount: 1 });
  await phone.getControl('Done').waitFor();
  await captureScreenshot(phone, 'training-quiz-passed');
  await phone.tap('Done');
  await phone.getText('You are a trainee').waitFor();
  await phone.getControl(/^Practice/).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'training-list-end');
}, 300_000);

test('downloads', async ({ phone, worker, server }) => {
  const [first, second] = server.content.modules;
  await setFreeByteCount(phone, 50e6);
  await phone.signIn(worker);
  await phone.sync();
  await phone.navigate(`/training/${first!.id}`);
  await phone.getControl(/^Download/).waitFor();
  await captureScreenshot(phone, 'training-not-downloaded');

  await setFreeByteCount(phone, 0);
  await phone.tap(/^Download/);
  await captureScreenshot(phone, 'training-storage-full');

  await setFreeByteCount(phone, 50e6);
  await phone.page.route('**/three-colours.mp3', (route) => route.abort());
  await phone.tap('Try again');
  await phone.getText('Download stopped').waitFor();
  await captureScreenshot(phone, 'training-interrupted');

  await phone.page.route('**/three-colours.mp3', () => undefined);
  await phone.tap('Try again');
  await captureScreenshot(phone, 'training-downloading');
  await phone.navigate(`/training/${second!.id}`);
  await phone.tap(/^Download/);
  await phone.navigate('/training');
  await captureScreenshot(phone, 'training-list-downloading');

  await phone.setOnline(false);
  await phone.navigate('/library');
  await captureScreenshot(phone, 'training-offline');
  await phone.page.evaluate(() =>
    window.kula.sessionStore.getState().session!.database.content.set(null),
  );
  await phone.getText('Not on this phone yet').waitFor();
  await captureScreenshot(phone, 'training-not-synced');
}, 300_000);

test('updating and removing a module', async ({ phone, worker, server }) => {
  await setFreeByteCount(phone, 50e6);
  await phone.signIn(worker);
  await phone.navigate(`/training/${server.content.modules[0]!.id}`);
  await phone.tap(/^Download/, /^Free/);
  await captureScreenshot(phone, 'training-remove');

  await phone.tap('Cancel');
  await setFreeByteCount(phone, 0);
  await phone.page.evaluate(() => window.kula.languageStore.setState({ language: 'sw' }));
  await phone.sync();
  await phone.getText('Toleo jipya').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'training-new-version');
});

test('practice', async ({ phone, worker }) => {
  await setFreeByteCount(phone, 0);
  await phone.signIn(worker);
  await phone.navigate('/training/practice');
  await phone.getControl('Check').waitFor();
  await captureScreenshot(phone, 'training-practice');
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await phone.tapDigits('120');
    await phone.tap('Check');
    if (roundIndex === 0) await captureScreenshot(phone, 'training-practice-feedback');
    await phone.tap('Next');
  }
  await captureScreenshot(phone, 'training-practice-done');
});
