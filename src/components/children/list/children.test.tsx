import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { OTHER_VILLAGE, TEST_VILLAGE } from '../../../../test/factories/programme';
import { buildChild } from '../../../../test/factories/records';
import { startChildrenApp, typeText } from '../../../../test/jest/children-app';
import { pressControl, waitUntilSpoken } from '../../../../test/jest/user-actions';

async function renderList(url = '/children') {
  const app = await startChildrenApp([TEST_VILLAGE, OTHER_VILLAGE]);
  await app.addChild({ name: 'Okello Sam', villageId: OTHER_VILLAGE.id });
  await app.addChild({ name: 'Adong Joy', careExitReason: 'moved' });
  const redChild = await app.addChild({ name: 'Ámélie Akello' });
  await app.addAssessment(redChild, { muacMm: 112 });
  app.render(url);
  await screen.findByText('Okello Sam');
  return { app, redChild };
}

const listNames = () =>
  screen
    .queryAllByLabelText(/^Say the name: /)
    .map((button) => button.props.accessibilityLabel.replace('Say the name: ', ''));

const expectNames = (expected) => waitFor(() => expect(listNames()).toEqual(expected));

test('with no children, the empty state is shown and spoken', async () => {
  const app = await startChildrenApp();
  app.render('/children');
  expect(await screen.findByText('No children yet')).toBeVisible();
  await waitUntilSpoken(app, 'Press the plus');
});

test('children are in name order, with those who left care last', async () => {
  await renderList();
  await expectNames(['Ámélie Akello', 'Okello Sam', 'Adong Joy']);
});

test('a row speaks the name, age and status', async () => {
  const { app } = await renderList();
  await pressControl('Say the name: Ámélie Akello');
  await waitUntilSpoken(app, 'Ámélie Akello 20 months Red.');
});

test('a row plays a recorded name', async () => {
  const app = await startChildrenApp();
  const path = `${app.services.crypto.createUuid()}.aac`;
  const child = await app.addChild({ name: '', nameAudioPath: path });
  await app.database.attachments.saveDownload({ childId: child.id, path, base64: 'AAAA' });
  app.render('/children');
  await pressControl('Say the name: Girl');
  await waitFor(() =>
    expect(app.services.audioPlayer.playedSources).toContain('data:audio/aac;base64,AAAA'),
  );
});

test('search ignores case, accents and word order', async () => {
  await renderList();
  await typeText('Search', 'AKELLO ame');
  await expectNames(['Ámélie Akello']);
});

test('a name that begins with the query precedes other matches', async () => {
  await renderList();
  await typeText('Search', 'o');
  await expectNames(['Okello Sam', 'Ámélie Akello', 'Adong Joy']);
});

test('a search with no match offers to show all children', async () => {
  await renderList();
  await typeText('Search', 'zzz');
  await pressControl('Show all children');
  await waitFor(() => expect(listNames()).toHaveLength(3));
});

test('a status shape filters the list', async () => {
  await renderList();
  await pressControl('Red');
  await expectNames(['Ámélie Akello']);
});

test('a village filters the list', async () => {
  await renderList();
  await pressControl('Village: All villages');
  await pressControl('Barlonyo');
  await expectNames(['Okello Sam']);
});

test('the list shows a result that was saved while another screen covered it', async () => {
  const { app, redChild } = await renderList();
  await pressControl('Ámélie Akello, 20 months, Red');
  await act(() => app.addAssessment(redChild, { muacMm: 120 }));
  act(() => router.back());
  expect(await screen.findByLabelText('Ámélie Akello, 20 months, Yellow')).toBeVisible();
});

test('a long list renders only its first rows', async () => {
  const app = await startChildrenApp();
  await app.database.children.saveAll(Array.from({ length: 200 }, () => buildChild()));
  app.render('/children');
  expect((await screen.findAllByText('Akello Mercy')).length).toBeLessThan(30);
});

test('the chooser leaves out children who left care', async () => {
  await renderList('/children/choose');
  await expectNames(['Ámélie Akello', 'Okello Sam']);
});

test('one tap in the chooser starts the assessment', async () => {
  const { redChild } = await renderList('/children/choose');
  await pressControl('Ámélie Akello, 20 months, Red');
  expect(screen).toHavePathname(`/assess/${redChild.id}`);
});
