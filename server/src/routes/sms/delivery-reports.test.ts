import { expect } from 'vitest';

import { test } from '../../../test/sms-fixtures';
import { TestClient } from '../../../test/test-server';

const PATH = '/sms/delivery-reports';

test('a report makes the state delivered in the next pull', async ({ sms, gateway, server }) => {
  await sms.pushReferral();
  await sms.runJobs();
  await sms.pullReferral();

  const response = await gateway.reportDelivery(server.url, gateway.messages[0]);

  expect(response.status).toBe(204);
  expect(await sms.pullReferral()).toMatchObject({ smsState: 'delivered' });
});

test.for([undefined, 'wrong-secret'])(
  'a report with the token %s is refused',
  async (token, { sms, gateway, server }) => {
    await sms.pushReferral();
    await sms.runJobs();
    const report = { messageId: gateway.messages[0].messageId, status: 'delivered' };

    const { status } = await new TestClient(server.url, token).send('POST', PATH, report);

    expect(status).toBe(401);
    expect(await sms.pullReferral()).toMatchObject({ smsState: 'sent' });
  },
);

test('a late "sent" does not overwrite "delivered"', async ({ sms, gateway, server }) => {
  await sms.pushReferral();

  await sms.runJobs(undefined, {
    async send({ id }) {
      await gateway.reportDelivery(server.url, { messageId: `<${id}@programme.test>` });
      return { outcome: 'accepted' };
    },
  });

  expect(await sms.pullReferral()).toMatchObject({ smsState: 'delivered' });
});

test('a report of an unanswered attempt prevents its resend', async ({ sms, gateway, server }) => {
  gateway.queueFaults('stallAfterAccept');
  await sms.pushReferral();
  await sms.runJobs();

  await gateway.reportDelivery(server.url, gateway.messages[0]);
  await sms.runJobs('2026-06-15T13:00:00.000Z');

  expect(sms.listTexts()).toHaveLength(1);
});

test.for([
  [['failed'], { smsState: 'failed', smsDropReason: 'undelivered' }],
  [['failed', 'delivered'], { smsState: 'delivered', smsDropReason: null }],
  [['delivered', 'failed'], { smsState: 'delivered', smsDropReason: null }],
])('the reports %j give %j', async ([statuses, expected], { sms, gateway, server }) => {
  await sms.pushReferral();
  await sms.runJobs();

  for (const status of statuses)
    await gateway.reportDelivery(server.url, gateway.messages[0], status);

  expect(await sms.pullReferral()).toMatchObject(expected);
});

test("a report reaches the child's new worker", async ({
  sms,
  gateway,
  server,
  worker,
  teammate,
  supervisor,
}) => {
  await sms.pushReferral();
  await sms.runJobs();
  await supervisor.client.request('POST', `/team/workers/${worker.id}/move-children`, {
    toWorkerId: teammate.id,
  });
  await teammate.client.pull();

  await gateway.reportDelivery(server.url, gateway.messages[0]);

  expect((await teammate.client.pull()).changes.referral).toMatchObject([
    { smsState: 'delivered' },
  ]);
});

test.for([
  ['<00000000-0000-4000-8000-000000000000@programme.test>', 404],
  ['12345', 400],
])('the messageId %s gives status %d', async ([messageId, expectedStatus], { gateway, server }) => {
  expect((await gateway.reportDelivery(server.url, { messageId })).status).toBe(expectedStatus);
});
