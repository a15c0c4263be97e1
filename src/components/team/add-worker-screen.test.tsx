import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WORKER_DRAFT_KEY } from '@/services/team/worker-form';

import { buildWorker, TEST_VILLAGE } from '../../../test/factories/programme';
import { buildWorkerSummary } from '../../../test/factories/team';
import { startSupervisorApp } from '../../../test/jest/supervisor-app';
import { pressControl } from '../../../test/jest/user-actions';

const addedWorker = buildWorker({ name: 'Ocen Paul' });

async function fillForm(name, phone) {
  const app = await startSupervisorApp([buildWorkerSummary({ worker: addedWorker })], {
    'POST /team/workers': addedWorker,
  });
  app.render('/team/new');
  const nameInput = await screen.findByLabelText('Name');
  await act(async () => {
    fireEvent.changeText(nameInput, name);
    fireEvent.changeText(screen.getByLabelText(/^Phone number/), phone);
  });
  return app;
}

describe('adding a worker', () => {
  it('sends the normalised values and goes on to the sign-in code', async () => {
    const app = await fillForm(' Ocen Paul ', '0772 000002');

    await pressControl(TEST_VILLAGE.name);
    await pressControl('Save');

    await screen.findByLabelText('Make a code');
    expect(app.teamWrites).toMatchObject([
      { body: { name: 'Ocen Paul', phone: '+256772000002', villageIds: [TEST_VILLAGE.id] } },
    ]);
  });

  it.each([
    [' ', '', 'Type the worker’s name.'],
    ['Ocen Paul', '0772', 'This is not a full phone number. Change it, or leave it empty.'],
  ])('refuses the name "%s" with the phone "%s"', async (name, phone, expectedError) => {
    const app = await fillForm(name, phone);

    await pressControl('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(app.teamWrites).toEqual([]);
  });

  it('keeps what was typed as a draft', async () => {
    const app = await fillForm('Ocen', '07');

    await waitFor(async () =>
      expect(await app.database.silentValues.get(WORKER_DRAFT_KEY)).toMatchObject({
        name: 'Ocen',
        phone: '07',
      }),
    );
  });

  it('starts empty after a worker was added', async () => {
    const app = await fillForm('Ocen Paul', '');

    await pressControl('Save');
    await screen.findByLabelText('Make a code');

    expect(await app.database.silentValues.get(WORKER_DRAFT_KEY)).toBeNull();
  });
});
