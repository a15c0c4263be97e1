import { screen } from '@testing-library/react-native';

import { buildLearningContent, buildLibraryItem } from '../../../test/factories/learning-content';
import { createTestServices } from '../../../test/jest/create-test-services';
import { startAppWithContent } from '../../../test/jest/start-app-with-content';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

const LIBRARY = [
  buildLibraryItem({ id: 'dry', title: 'Dry guide', type: 'foodGuide', seasons: ['bimodal-dry'] }),
  buildLibraryItem({
    id: 'rain',
    title: 'Rain guide',
    type: 'foodGuide',
    seasons: ['bimodal-first-rains'],
  }),
  buildLibraryItem({ id: 'porridge', title: 'Porridge' }),
  buildLibraryItem({ id: 'katogo', title: 'Katogo', minAgeMonths: 9, costLevel: 2 }),
];

async function openLibrary(url = '/library') {
  const services = createTestServices();
  services.clock.now = () => new Date('2027-04-15T09:00:00Z');
  const app = await startAppWithContent({ services, content: buildLearningContent([], LIBRARY) });
  services.network.setConnected(false);
  app.render(url);
  return app;
}

async function listTitles() {
  const tiles = await screen.findAllByLabelText(/\+ months, /);
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

test('the current season comes first and is selected', async () => {
  await openLibrary();
  await listTitles();
  const [firstChip] = screen.getAllByRole('radio');
  expect(firstChip).toHaveAccessibleName('Now: First rains');
  expect(firstChip).toBeChecked();
});

test("another season shows that season's guide", async () => {
  await openLibrary();
  await pressControl('Dry season');
  expect(await listTitles()).toEqual(['Dry guide', 'Porridge', 'Katogo']);
});

test('the type filter leaves only recipes', async () => {
  await openLibrary();
  await pressControl('Recipes');
  expect(await listTitles()).toEqual(['Porridge', 'Katogo']);
});

test('a link from a result leaves out food that the child is too young for', async () => {
  await openLibrary('/library?ageMonths=7');
  expect(await listTitles()).toEqual(['Rain guide', 'Porridge']);
});

test('the age filter can be removed', async () => {
  await openLibrary('/library?ageMonths=7');
  await pressControl('Show all ages');
  expect(await listTitles()).toContain('Katogo');
});

test('a baby under six months is offered breast milk only', async () => {
  await openLibrary('/library?ageMonths=4');
  expect(await screen.findByText('Only breast milk')).toBeVisible();
});

test('the library says that home food does not treat a red child', async () => {
  const app = await openLibrary();
  await waitUntilSpoken(app, 'does not treat a red child');
});

test('an item shows its ingredients and cost', async () => {
  await openLibrary('/library/katogo');
  expect(await screen.findByText('Millet')).toBeVisible();
  expect(screen.getByLabelText('It costs a little more.')).toBeVisible();
});

test('touching a step plays the recipe from that step', async () => {
  const app = await openLibrary('/library/porridge');
  await pressControl('Porridge 2');
  await screen.findByLabelText('Pause');
  expect(app.getNarration().startSec).toBe(20);
});
