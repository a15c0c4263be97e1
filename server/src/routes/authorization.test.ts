import { describe, expect } from 'vitest';

import { prepareRouteExample, ROUTE_NAMES, sendExample } from '../../test/route-examples';
import { test } from '../../test/server-fixtures';
import { TestClient } from '../../test/test-server';

const CALLERS = ['anonymous', 'worker', 'teammate', 'supervisor', 'otherSupervisor'];

/** The status for each of `CALLERS`, or `rejected` for status 200 with no item applied. */
// prettier-ignore
const EXPECTED_OUTCOMES = {
  'GET /health':                                 [200, 200, 200, 200, 200],
  'GET /languages':                              [200, 200, 200, 200, 200],
  'GET /languages/{code}/files/{name}':          [200, 200, 200, 200, 200],
  'POST /auth/sign-in':                          [200, 200, 200, 200, 200],
  'POST /auth/sign-out':                         [401, 204, 204, 204, 204],
  'GET /content':                                [401, 200, 200, 200, 200],
  'GET /content/files/{path}':                   [401, 200, 200, 200, 200],
  'GET /content/growth-standards':               [401, 200, 200, 200, 200],
  'POST /sync/push':                             [401, 200, 'rejected', 'rejected', 'rejected'],
  'POST /signoffs':                              [401, 403, 403, 200, 'rejected'],
  'GET /sync/pull':                              [401, 200, 200, 200, 200],
  'PUT /children/{childId}/attachments/{path}':  [401, 204, 403, 403, 403],
  'GET /children/{childId}/attachments/{path}':  [401, 200, 403, 200, 403],
  'GET /team':                                   [401, 403, 403, 200, 200],
  'POST /team/workers':                          [401, 403, 403, 200, 200],
  'POST /team/workers/{workerId}/sign-in-codes': [401, 403, 403, 200, 403],
  'DELETE /team/workers/{workerId}/sessions':    [401, 403, 403, 200, 403],
  'POST /team/workers/{workerId}/deactivate':    [401, 403, 403, 204, 403],
  'POST /team/workers/{workerId}/reactivate':    [401, 403, 403, 204, 403],
  'GET /team/workers/{workerId}/children':       [401, 403, 403, 200, 403],
  'POST /team/workers/{workerId}/move-children': [401, 403, 403, 200, 403],
  'POST /sms/delivery-reports':                  [401, 401, 401, 401, 401],
};

function getOutcome(status, text) {
  const results = text.startsWith('{"results"') ? JSON.parse(text).results : [];
  const failedCount = results.filter(({ status }) => status !== 'applied').length;
  if (failedCount === 0) return status;
  return failedCount === results.length ? 'rejected' : 'partly applied';
}

test('the table has a row for every route', () => {
  expect(Object.keys(EXPECTED_OUTCOMES).sort()).toEqual(ROUTE_NAMES.toSorted());
});

describe.each(Object.entries(EXPECTED_OUTCOMES))('%s', (routeName, outcomes) => {
  test.for(CALLERS.map((caller, index) => [caller, outcomes[index]]))(
    'answers %s with %s',
    async (
      [caller, expectedOutcome],
      { server, worker, teammate, supervisor, otherSupervisor },
    ) => {
      const actors = { worker, teammate, supervisor, otherSupervisor };
      const example = await prepareRouteExample(routeName, { server, ...actors });
      const client = actors[caller]?.client ?? new TestClient(server.url);

      const response = await sendExample(client, example);

      expect(getOutcome(response.status, await response.text())).toBe(expectedOutcome);
    },
  );
});

test("shows another team's supervisor nothing of the worker's team", async ({
  staff,
  worker,
  otherSupervisor,
}) => {
  const child = worker.buildChild();
  await worker.client.push({ child: [child] });

  const replies = await Promise.all(
    ['/content', '/sync/pull', '/team'].map((path) => otherSupervisor.client.request('GET', path)),
  );

  const ids = [worker.id, child.id, staff.team.id, staff.village.id, staff.centre.id];
  expect(ids.filter((id) => JSON.stringify(replies).includes(id))).toEqual([]);
});
