import { screen, waitFor } from '@testing-library/react-native';

import { buildWorker, TEST_VILLAGE } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { buildWorkerSummary } from '../../../test/factories/team';
import { startSupervisorApp } from '../../../test/jest/supervisor-app';
import { pressControl } from '../../../test/jest/user-actions';

const owner = buildWorker({ name: 'Adong Grace' });
const recipient = buildWorker({ name: 'Ocen Paul' });
const apio = buildChild({ name: 'Apio', villageId: TEST_VILLAGE.id });
const opio = buildChild({ name: 'Opio' });

async function openMoveScreen(children = [apio, opio]) {
  const app = await startSupervisorApp(
    [
      buildWorkerSummary({ worker: owner, childCount: children.length }),
      buildWorkerSummary({ worker: recipient }),
      buildWorkerSummary({
        worker: buildWorker({ name: 'Laker Joy' }),
        deactivatedAt: '2026-06-01T00:00:00.000Z',
      }),
    ],
    { [`GET /team/workers/${owner.id}/children`]: { children } },
  );
  app.render(`/team/${owner.id}/move`);
  return app;
}

describe('moving children', () => {
  it.each([
    ['Opio', [opio.id]],
    [TEST_VILLAGE.name, [apio.id]],
    ['All', [apio.id, opio.id]],
  ])('moves the children that "%s" selects', async (choiceLabel, childIds) => {
    const app = await openMoveScreen();

    await pressControl(choiceLabel);
    await pressControl(/^Move \d/);
    await pressControl(/^Ocen Paul/);
    await pressControl(/^Move \d/);

    await waitFor(() =>
      expect(app.teamWrites).toEqual([
        {
          route: `POST /team/workers/${owner.id}/move-children`,
          body: { toWorkerId: recipient.id, childIds },
        },
      ]),
    );
  });

  it('offers neither the owner nor a deactivated worker as the recipient', async () => {
    await openMoveScreen();

    await pressControl('All');
    await pressControl(/^Move \d/);

    await screen.findByText('Ocen Paul');
    expect(screen.queryByText(/Adong Grace|Laker Joy/)).toBeNull();
  });

  it('says when the worker has no children', async () => {
    await openMoveScreen([]);

    expect(await screen.findByText('This worker has no children to move.')).toBeOnTheScreen();
  });
});
