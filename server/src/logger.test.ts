import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { prepareRouteExample, ROUTE_NAMES, sendExample } from '../test/route-examples';
import { test } from '../test/server-fixtures';

/** Names, phone numbers and sign-in codes, as the factories and the examples make them. */
const PERSONAL_DATA = /Akello|Auma|Nakato|Okello|Adong|2567\d{8}|"\d{12}"/;

test('logs no name, phone number, code or token on any route', async ({
  server,
  worker,
  teammate,
  supervisor,
}) => {
  const secrets = [];
  for (const routeName of ROUTE_NAMES.filter((name) => !name.endsWith('/deactivate'))) {
    worker.client = await server.connect(worker);
    const example = await prepareRouteExample(routeName, { server, worker, teammate, supervisor });
    for (const client of [worker.client, await server.connect(supervisor)]) {
      const reply = await (await sendExample(client, example)).text();
      secrets.push(client.token, example.body?.code, reply.match(/"token":"(.+?)"/)?.[1]);
    }
  }

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/team/workers/:workerId/sign-in-codes"');
  expect(log).not.toMatch(PERSONAL_DATA);
  expect(secrets.filter((secret) => secret && log.includes(secret))).toEqual([]);
});

test('logs a database error without the row that caused it', async ({ server, worker }) => {
  await server.database.execute(
    sql`alter table children add constraint refuses_twins check (name <> 'Akello Twin')`,
  );

  const push = worker.client.push({ child: [worker.buildChild({ name: 'Akello Twin' })] });

  await expect(push).rejects.toThrow('500 {"code":"internal","message":"Internal server error"}');
  const log = server.logLines.join('');
  expect(log).toContain('"constraint":"refuses_twins"');
  expect(log).not.toMatch(PERSONAL_DATA);
});
