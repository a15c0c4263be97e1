import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { answerSteps, startChildrenApp, typeText } from '../../../../test/jest/children-app';
import { pressControl, pressDigits, waitUntilSpoken } from '../../../../test/jest/user-actions';

async function renderEditForm(overrides) {
  const app = await startChildrenApp();
  const child = await app.addChild(overrides);
  app.render(`/children/${child.id}`);
  await pressControl('Edit');
  return { app, child };
}

async function changeName(name) {
  await pressControl(/^Child’s name,/);
  await typeText('Child’s name', name);
  await pressControl('Done');
}

async function saveChanges(child) {
  await pressControl('Save');
  await waitFor(() => expect(screen).toHavePathname(`/children/${child.id}`));
}

test('the profile shows a changed name', async () => {
  const { child } = await renderEditForm();
  await changeName('  Akello   Grace ');
  await saveChanges(child);
  expect(await screen.findByText('Akello Grace')).toBeVisible();
});

test('an edit keeps a change that was synced while the form was open', async () => {
  const { app, child } = await renderEditForm();
  await changeName('Akello Grace');
  await act(() => app.database.children.update(child.id, { caregiverName: 'Auma Rose' }));
  await saveChanges(child);
  expect(await app.database.children.get(child.id)).toMatchObject({
    name: 'Akello Grace',
    caregiverName: 'Auma Rose',
  });
});

test('a child with no consent on record can be edited', async () => {
  const { app, child } = await renderEditForm({ consentAt: null });
  await changeName('Akello Grace');
  await saveChanges(child);
  expect((await app.database.children.get(child.id)).name).toBe('Akello Grace');
});

test('going back with a change asks first', async () => {
  await renderEditForm();
  await changeName('Akello Grace');
  act(() => router.back());
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('a half-changed phone number is not saved', async () => {
  const { app, child } = await renderEditForm();
  await pressControl(/^Phone number,/);
  await pressControl('Delete digit');
  await pressControl('Delete digit');
  act(() => router.back());
  await pressControl('Save');
  await waitUntilSpoken(app, 'This is not a full phone number.');
  expect((await app.database.children.get(child.id)).caregiverPhone).toBe(child.caregiverPhone);
});

test('a changed phone number reaches the household and no other child', async () => {
  const { app, child } = await renderEditForm();
  const sibling = await act(() => app.addChild({ householdId: child.householdId }));
  const neighbour = await act(() => app.addChild());
  await pressControl(/^Phone number,/);
  await pressControl('Delete digit');
  await pressDigits('9');
  await pressControl('Done');
  await pressControl('Yes');
  await saveChanges(child);
  expect((await app.database.children.get(sibling.id)).caregiverPhone).toBe('+256700000009');
  expect((await app.database.children.get(neighbour.id)).caregiverPhone).toBe('+256700000001');
});

test('a cancelled deletion keeps the child', async () => {
  const { app, child } = await renderEditForm();
  await pressControl('Delete child');
  await pressControl('Cancel');
  expect(await app.database.children.get(child.id)).not.toBeNull();
});

test('a confirmed deletion leads to the list without the child', async () => {
  await renderEditForm();
  await pressControl('Delete child');
  await pressControl('Delete');
  expect(await screen.findByText('No children yet')).toBeVisible();
});

describe('add sibling', () => {
  async function addSibling(app, child) {
    app.render(`/children/${child.id}`);
    await pressControl('Add sibling');
    await answerSteps('photo', 'birth');
    await answerSteps('consent', 'consent');
    await pressControl('Save');
    await screen.findByText('Akello Mercy');
    const household = await app.database.children.listByHousehold(child.householdId);
    return household.find(({ id }) => id !== child.id);
  }

  test('copies the caregiver and village into the same household', async () => {
    const app = await startChildrenApp();
    const child = await app.addChild({ name: 'Okello Sam', sex: 'M', caregiverLanguage: 'sw' });
    const { caregiverName, caregiverPhone, caregiverLanguage, villageId } = child;
    expect(await addSibling(app, child)).toMatchObject({
      caregiverName,
      caregiverPhone,
      caregiverLanguage,
      villageId,
    });
  });

  test('keeps the caregiver’s recorded name when the first child is deleted', async () => {
    const app = await startChildrenApp();
    const path = `${app.services.crypto.createUuid()}.aac`;
    const child = await app.addChild({
      name: 'Okello Sam',
      sex: 'M',
      caregiverName: '',
      caregiverNameAudioPath: path,
    });
    await app.database.attachments.saveDownload({ childId: child.id, path, base64: 'AAAA' });
    const sibling = await addSibling(app, child);
    await act(() => app.database.children.delete(child.id));
    expect(await app.database.attachments.getBase64(sibling.caregiverNameAudioPath)).toBe('AAAA');
  });
});

test('an age corrected from 4 to 16 months shows the last 110 mm as red', async () => {
  const { app, child } = await renderEditForm({ birthDate: '2026-02-15', ageEstimated: true });
  await act(() => app.addAssessment(child, { ageMonths: 4, muacMm: 110 }));

  for (const label of [/^Age,/, 'One year more', 'Done', 'Save']) await pressControl(label);

  expect(await screen.findByText('Go to the health centre today')).toBeVisible();
  expect(await app.database.children.listOverviews()).toMatchObject([
    { latestResult: { status: 'red' } },
  ]);
});
