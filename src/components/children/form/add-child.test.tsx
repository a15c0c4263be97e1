import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDraft, getChildDraftKey } from '@/services/children/child-draft';
import { toFormValues } from '@/services/children/child-form';

import { FAKE_RECORDING_BASE64 } from '../../../../dev/fakes/fake-name-recorder';
import { FAKE_PHOTO_BASE64 } from '../../../../dev/fakes/fake-photo-camera';
import { OTHER_VILLAGE, TEST_VILLAGE } from '../../../../test/factories/programme';
import { answerSteps, startChildrenApp, typeText } from '../../../../test/jest/children-app';
import { TEST_PIN } from '../../../../test/jest/render-app';
import { pressControl, pressDigits, waitUntilSpoken } from '../../../../test/jest/user-actions';

async function renderForm(villages) {
  const app = await startChildrenApp(villages);
  app.render('/children/new');
  return app;
}

async function saveChild(app) {
  await pressControl('Save');
  await screen.findByLabelText('Edit');
  return (await app.database.children.list()).at(-1);
}

test('saves the answers with an estimated birth date and the time of consent', async () => {
  const app = await renderForm();
  await answerSteps('photo', 'consent');
  expect(await saveChild(app)).toMatchObject({
    name: 'Akello Mercy',
    sex: 'F',
    birthDate: '2024-10-15',
    ageEstimated: true,
    caregiverName: 'Auma Betty',
    caregiverPhone: null,
    caregiverLanguage: 'en',
    villageId: TEST_VILLAGE.id,
    consentAt: app.services.clock.now().toISOString(),
  });
});

test('a missing answer is shown and spoken', async () => {
  const app = await renderForm();
  await answerSteps('photo', 'name');
  await pressControl('Next');
  expect(await screen.findByText('Choose girl or boy.')).toBeVisible();
  await waitUntilSpoken(app, 'Choose girl or boy.');
});

test('asks for the village when the worker has several', async () => {
  const app = await renderForm([TEST_VILLAGE, OTHER_VILLAGE]);
  await answerSteps('photo', 'phone');
  await pressControl('Barlonyo');
  await pressControl('Next');
  await answerSteps('consent', 'consent');
  expect((await saveChild(app)).villageId).toBe(OTHER_VILLAGE.id);
});

test('explains that no child can be added before the villages arrive', async () => {
  await renderForm([]);
  expect(await screen.findByText('No villages yet')).toBeVisible();
});

test('three taps on Save add one child', async () => {
  const app = await renderForm();
  await answerSteps('photo', 'consent');
  const saveButton = screen.getByLabelText('Save');
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
  await screen.findByLabelText('Edit');
  expect(await app.database.children.list()).toHaveLength(1);
});

test('a save on a full phone says so and can be repeated', async () => {
  const app = await renderForm();
  await answerSteps('photo', 'consent');
  app.services.sqlite.isStorageFull = true;
  await pressControl('Save');
  await waitUntilSpoken(app, 'The phone is full.');
  app.services.sqlite.isStorageFull = false;
  expect((await saveChild(app)).name).toBe('Akello Mercy');
});

describe('consent', () => {
  test('is required', async () => {
    const app = await renderForm();
    await answerSteps('photo', 'phone');
    await pressControl('Save');
    expect(await screen.findByText('Ask the caregiver, then touch the answer.')).toBeVisible();
    expect(await app.database.children.list()).toEqual([]);
  });

  test('when refused, leads to the quick check', async () => {
    await renderForm();
    await answerSteps('photo', 'phone');
    await pressControl('Does not agree');
    await pressControl('Check without saving');
    await waitFor(() => expect(screen).toHavePathname('/quick-check'));
  });
});

describe('birth date', () => {
  async function enterBirthDate(date) {
    await renderForm();
    await answerSteps('photo', 'sex');
    await pressControl('Birth date');
    fireEvent.changeText(screen.getByDisplayValue('2026-06-15'), date);
  }

  test('a child born today is 0 months old', async () => {
    await enterBirthDate('2026-06-15');
    expect(await screen.findByText('0 months')).toBeVisible();
  });

  test('a child born tomorrow is refused with a reason', async () => {
    await enterBirthDate('2026-06-16');
    await pressControl('Next');
    expect(await screen.findByText(/That day has not come yet/)).toBeVisible();
  });
});

describe('phone number', () => {
  async function enterPhone(digits) {
    const app = await renderForm();
    await answerSteps('photo', 'caregiver');
    await pressDigits(digits);
    await pressControl('Next');
    return app;
  }

  test('is read back', async () => {
    await waitUntilSpoken(
      await enterPhone('0730000000'),
      '0 7 3 0 0 0 0 0 0 0 Is this the right number?',
    );
  });

  test.each([
    ['0730000000', '+256730000000'],
    ['0794000000', '+256794000000'],
  ])('%s is saved as %s, with the language of its messages', async (digits, expected) => {
    const app = await enterPhone(digits);
    await pressControl('Yes');
    await pressControl('Kiswahili');
    await pressControl('Next');
    await answerSteps('consent', 'consent');
    expect(await saveChild(app)).toMatchObject({
      caregiverPhone: expected,
      caregiverLanguage: 'sw',
    });
  });

  test('an invalid one can be saved as no phone', async () => {
    const app = await enterPhone('25601234');
    await pressControl('Go on with no phone');
    await answerSteps('consent', 'consent');
    expect((await saveChild(app)).caregiverPhone).toBeNull();
  });
});

describe('photo and recording', () => {
  test('a photo is saved with the child', async () => {
    const app = await renderForm();
    await pressControl('Take photo');
    await screen.findByLabelText('Remove photo');
    await answerSteps('photo', 'consent');
    const { photoPath } = await saveChild(app);
    expect(await app.database.attachments.getBase64(photoPath)).toBe(FAKE_PHOTO_BASE64);
  });

  test('a photo is recovered after the app is terminated with the camera open', async () => {
    const app = await renderForm();
    app.services.photoCamera.takePhoto = () => new Promise(() => undefined);
    await pressControl('Take photo');
    screen.unmount();
    app.queryClient.clear();
    app.render('/children/new');
    expect(await screen.findByLabelText('Remove photo')).toBeVisible();
  });

  test('a denied camera is spoken', async () => {
    const app = await renderForm();
    app.services.photoCamera.result = { status: 'denied' };
    await pressControl('Take photo');
    await waitUntilSpoken(app, 'You can go on without a photo.');
  });

  test('a recorded name replaces a typed one', async () => {
    const app = await renderForm();
    await answerSteps('photo', 'photo');
    await pressControl('Record the name');
    await pressControl('Next');
    await answerSteps('sex', 'consent');
    const { name, nameAudioPath } = await saveChild(app);
    expect(name).toBe('');
    expect(await app.database.attachments.getBase64(nameAudioPath)).toBe(FAKE_RECORDING_BASE64);
  });

  test.each([
    ['a denied microphone', { isPermitted: false }, 'The microphone is not allowed.'],
    ['a recording over 10 kB', { base64: 'A'.repeat(14_000) }, 'The recording did not work.'],
  ])('%s is spoken', async (_description, recorderState, expected) => {
    const app = await renderForm();
    Object.assign(app.services.nameRecorder, recorderState);
    await answerSteps('photo', 'photo');
    await pressControl('Record the name');
    await waitUntilSpoken(app, expected);
  });
});

describe('a child with nearly the same name, village, sex and age', () => {
  async function saveDuplicate() {
    const app = await startChildrenApp();
    const existingChild = await app.addChild({ name: 'Akelo Mercy' });
    app.render('/children/new');
    await answerSteps('photo', 'consent');
    await pressControl('Save');
    return { app, existingChild };
  }

  test('is shown, and can be opened instead', async () => {
    const { app, existingChild } = await saveDuplicate();
    await pressControl('Akelo Mercy, 20 months');
    await waitFor(() => expect(screen).toHavePathname(`/children/${existingChild.id}`));
    expect(await app.database.children.list()).toHaveLength(1);
  });

  test('can still be added, as a twin', async () => {
    const { app } = await saveDuplicate();
    await pressControl('No, add a new child');
    await screen.findByLabelText('Edit');
    expect(await app.database.children.list()).toHaveLength(2);
  });
});

describe('an unfinished form', () => {
  test('returns to the previous answer on the system back action', async () => {
    await renderForm();
    await answerSteps('photo', 'name');
    act(() => router.back());
    expect(await screen.findByDisplayValue('Akello Mercy')).toBeVisible();
  });

  test('asks before it is discarded', async () => {
    await renderForm();
    await answerSteps('photo', 'name');
    await pressControl('Close');
    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  test('starts empty after it was discarded', async () => {
    await renderForm();
    await answerSteps('photo', 'name');
    await pressControl('Close');
    await pressControl('Leave');
    await act(() => jest.advanceTimersByTimeAsync(100));
    act(() => router.push('/children/new'));
    expect(await screen.findByLabelText('Take photo')).toBeVisible();
  });

  test('keeps typed text across a lock', async () => {
    const app = await renderForm();
    await answerSteps('photo', 'photo');
    await typeText('Child’s name', 'Akel');
    await act(async () => app.sessionStore.getState().lock());
    await pressDigits(TEST_PIN);
    await pressControl('Children');
    await pressControl('Add child');
    expect(await screen.findByDisplayValue('Akel')).toBeVisible();
  });
});

test('a draft that outlived its save is not resumed for the next child', async () => {
  const app = await startChildrenApp();
  const child = await app.addChild();
  const draft = createDraft(child, toFormValues(child, 'UG'), 'consentAt');
  await app.database.silentValues.set(getChildDraftKey('add'), draft);

  app.render('/children/new');

  expect(await screen.findByLabelText(/^Step 1 of/)).toBeVisible();
});
