import { buildWorker } from '../../../test/factories/programme';
import { buildChild } from '../../../test/factories/records';
import { createFakeServer, createSyncedPhone } from '../../../test/factories/sync-phone';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';

async function createTwoPhones() {
  const first = await createSyncedPhone();
  const child = await first.addChild();
  await first.engine.syncNow();
  return { first, second: await createSyncedPhone(first.server, first.worker), child };
}

describe('push', () => {
  it('takes one push and one pull for a child and an assessment', async () => {
    const { addChild, addAssessment, engine, transport, database } = await createSyncedPhone();
    await addAssessment((await addChild()).id);

    await engine.syncNow();

    expect(transport.requestLog).toEqual([PUSH, PULL]);
    expect(await database.syncItems.list()).toEqual([]);
  });

  it('syncs two of three children when the second is invalid, and keeps its reason', async () => {
    const { addChild, engine, server, database } = await createSyncedPhone();
    await addChild();
    const invalid = await addChild({ villageId: buildChild().villageId });
    await addChild();

    await engine.syncNow();

    expect(server.records.list('child')).toHaveLength(2);
    expect(await database.syncItems.list()).toMatchObject([
      { record: { id: invalid.id }, lastError: 'missingParent' },
    ]);
  });

  it('keeps an edit that is made while the previous version is being pushed', async () => {
    const { addChild, engine, server, database, transport } = await createSyncedPhone();
    const child = await addChild();
    transport.interceptor = async (_request, forward) => {
      transport.interceptor = null;
      await database.children.update(child.id, { name: 'Edited' });
      return forward();
    };

    await engine.syncNow();
    await engine.syncNow();

    expect(server.records.list('child')).toMatchObject([{ name: 'Edited' }]);
  });

  it('halves a batch until the server accepts its size', async () => {
    const { addChild, engine, server, transport } = await createSyncedPhone();
    for (let index = 0; index < 20; index++) await addChild();
    transport.interceptor = async (request, forward) =>
      (await request.clone().arrayBuffer()).byteLength > 700
        ? Response.json({}, { status: 413 })
        : forward();

    await engine.syncNow();

    expect(server.records.list('child')).toHaveLength(20);
    expect(transport.requestLog.length).toBeGreaterThan(3);
  });

  it('marks the items as failed when a captive portal answers with HTML', async () => {
    const { addChild, engine, database, transport } = await createSyncedPhone();
    await addChild();
    transport.interceptor = async () => new Response('<html>Buy a data bundle</html>');

    await engine.syncNow();

    expect(await database.syncItems.getCounts()).toEqual({ unsyncedCount: 1, failedCount: 1 });
  });

  it('keeps five items through a 401, and syncs six after sign-in', async () => {
    const { addChild, addAssessment, engine, server, database, signIn } = await createSyncedPhone();
    const children = await Promise.all([1, 2, 3, 4, 5].map(() => addChild()));
    server.revokeSessions();
    await engine.syncNow();
    await addAssessment(children[0].id);
    expect(engine.getStatus().needsSignIn).toBe(true);
    expect((await database.syncItems.getCounts()).unsyncedCount).toBe(6);

    await signIn().syncNow();

    expect(server.records.list('child')).toHaveLength(5);
    expect(server.records.list('assessment')).toHaveLength(1);
  });
});

describe('pull', () => {
  it('resumes after the last stored page when the connection drops', async () => {
    const { first, second } = await createTwoPhones();
    for (let index = 0; index < 4; index++) await first.addChild();
    await first.engine.syncNow();
    first.server.records.pageSize = 2;
    second.transport.interceptor = async (_request, forward) => {
      if (second.transport.requestLog.length === 2) throw new Error('Network request failed');
      return forward();
    };

    await second.engine.syncNow();
    await second.engine.syncNow();

    expect(second.transport.requestLog).toEqual([PULL, PULL, PULL]);
    expect(await second.database.children.list()).toHaveLength(5);
  });

  it('takes the winning copy that arrived while the losing edit was unacknowledged', async () => {
    const { first, second, child } = await createTwoPhones();
    first.server.records.put('child', {
      ...child,
      name: 'Later',
      updatedAt: '2099-01-01T00:00:00.000Z',
    });
    second.transport.interceptor = async (_request, forward) => {
      second.transport.interceptor = null;
      await second.database.children.update(child.id, { name: 'Earlier' });
      return forward();
    };

    await second.engine.syncNow();
    await second.engine.syncNow();

    expect(await second.database.children.get(child.id)).toMatchObject({ name: 'Later' });
  });

  it('uploads a synced child again after the server is restored from an older backup', async () => {
    const { addChild, engine, server } = await createSyncedPhone();
    const restoreBackup = server.records.createBackup();
    const child = await addChild();
    await engine.syncNow();
    restoreBackup();

    await engine.syncNow();

    expect(server.records.list('child')).toMatchObject([{ id: child.id }]);
  });

  it('keeps the assessment of a child who was reassigned while the phone was offline', async () => {
    const { addChild, addAssessment, engine, server, database } = await createSyncedPhone();
    const child = await addChild();
    await engine.syncNow();
    server.records.reassignChild(child.id, buildWorker().id);
    const assessment = await addAssessment(child.id);

    await engine.syncNow();

    expect(server.records.list('assessment')).toMatchObject([{ id: assessment.id }]);
    expect(await database.children.list()).toEqual([]);
    expect(await database.assessments.get(assessment.id)).toBeNull();
  });

  it('hides a reassigned child at once, and keeps her unsynced assessment', async () => {
    const { addChild, addAssessment, engine, server, database, transport } =
      await createSyncedPhone();
    const child = await addChild();
    await engine.syncNow();
    server.records.reassignChild(child.id, buildWorker().id);
    transport.interceptor = async (_request, forward) => {
      await addAssessment(child.id);
      return forward();
    };

    await engine.syncNow();

    expect(await database.children.list()).toEqual([]);
    expect(await database.syncItems.list()).toMatchObject([{ entity: 'assessment' }]);
  });
});

describe('clocks', () => {
  it('lets a later edit win over one made offline with the clock at 2035', async () => {
    const { first, second, child } = await createTwoPhones();
    first.settings.clockErrorMs = Date.UTC(2035, 0, 1) - Date.now();
    await first.database.children.update(child.id, { name: 'Earlier' });
    await new Promise((resolve) => setTimeout(resolve, 20));
    await second.database.children.update(child.id, { name: 'Later' });

    await second.engine.syncNow();
    await first.engine.syncNow();

    expect(first.server.records.list('child')).toMatchObject([{ name: 'Later' }]);
    expect(await first.database.children.get(child.id)).toMatchObject({ name: 'Later' });
  });
});

describe('content', () => {
  it('makes one request when nothing has changed', async () => {
    const { engine, transport } = await createSyncedPhone();

    await engine.syncNow();

    expect(transport.requestLog).toEqual([PULL]);
  });

  it('downloads the content when contentVersion changes', async () => {
    const server = createFakeServer();
    const { engine, database } = await createSyncedPhone(server);
    server.updateContent({ villages: [] });

    await engine.syncNow();

    expect(await database.content.get()).toMatchObject({ villages: [] });
  });

  it('downloads the content when the language changes', async () => {
    const { engine, transport, settings } = await createSyncedPhone();
    settings.language = 'sw';

    await engine.syncNow();

    expect(transport.requestLog).toEqual([PULL, 'GET /content']);
  });
});
