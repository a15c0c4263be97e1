import { screen } from '@testing-library/react-native';

import { answerNoSigns, submitNumber } from '../../../test/jest/assessment-actions';
import { startApp } from '../../../test/jest/render-app';
import { pressControl, waitUntilSpoken } from '../../../test/jest/user-actions';

async function runQuickCheck(ageText, muacText) {
  const app = await startApp();
  const openDatabase = jest.spyOn(app.services.sqlite, 'open');
  app.render('/quick-check');
  await submitNumber(ageText);
  await answerNoSigns();
  await submitNumber(muacText);
  await screen.findByText('Next visit');
  return { ...app, openDatabase };
}

it.each([
  ['20', '112', 'Red'],
  ['6', '120', 'Yellow'],
  ['59', '125', 'Green'],
  ['60', '140', 'Refer for clinical assessment'],
])('at %s months and %s mm shows "%s" while signed out', async (ageText, muacText, heading) => {
  await runQuickCheck(ageText, muacText);

  expect(screen.getByText(heading)).toBeOnTheScreen();
});

it('opens no database, and says that nothing is saved', async () => {
  const app = await runQuickCheck('20', '112');

  await waitUntilSpoken(app, /Red\..*This check is not saved\.$/);
  expect(app.openDatabase).not.toHaveBeenCalled();
});

it('asks again for an age that is left empty', async () => {
  (await startApp()).render('/quick-check');

  await pressControl('Next');

  expect(await screen.findByRole('alert')).toHaveTextContent(/age in months/);
});
