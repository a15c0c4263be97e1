import { expect } from 'vitest';

import { test } from '../browser/fixtures';
import { answerQuiz, setFreeByteCount } from '../browser/training-actions';

const LOW_BYTE_COUNT = 50e6;

test('a worker downloads a module, passes it offline and is a trainee after sync', async ({
  phone,
  worker,
  server,
}) => {
  const module = server.content.modules[0]!;
  await setFreeByteCount(phone, LOW_BYTE_COUNT);
  await phone.signIn(worker);
  await phone.tap(/^Training/, `${module.title}, Not downloaded`, /^Download/);
  await phone.getControl('Play lesson').waitFor();
  await phone.setOnline(false);

  await phone.tap('Play lesson');
  for (const lesson of module.lessons) {
    // The real audio plays the last two captions: it changes the picture and ends the lesson.
    await phone.getText(lesson.captions[0]!.text).waitFor();
    await phone.tap(...lesson.captions.slice(2).map(() => 'Next'));
    await phone.getText(lesson.captions.at(-1)!.text).waitFor({ timeout: 40_000 });
    await phone.getText('Lesson finished').waitFor({ timeout: 40_000 });
    await phone.tap(/^(Next lesson|Take the quiz)$/);
  }
  await answerQuiz(phone, module);
  await phone.tap('Done');
  await phone.getText('Earn your certificate').waitFor();
  await phone.setOnline(true);

  await expect.poll(() => phone.readScreen()).toContain('You are a trainee');
  expect(await worker.client.pull()).toMatchObject({
    certification: { level: 'trainee', passedModuleIds: [module.id] },
  });
}, 240_000);

test('after a change of language the lessons are in Swahili, with progress kept', async ({
  phone,
  worker,
  server,
}) => {
  const module = server.content.modules[0]!;
  await phone.signIn(worker);
  await phone.sync();
  await phone.navigate(`/training/${module.id}/quiz`);
  await answerQuiz(phone, module);
  await phone.getControl('Done').waitFor();

  await phone.page.evaluate(() => window.kula.languageStore.setState({ language: 'sw' }));
  await phone.sync();
  await phone.navigate(`/training/${module.id}`);

  await expect.poll(() => phone.readScreen()).toMatch(/Rangi tatu[^]*Alama bora 100%/);
});
