import { FakeSqliteDriver } from '../../../dev/fakes/fake-sqlite-driver';
import { buildAssessment, buildChild, buildReferral } from '../../../test/factories/records';
import { buildDatabaseOptions, openTestDatabase } from '../../../test/factories/worker-database';
import { isStorageFullError } from '../device/storage-full-error';
import { defineValueKey } from './value-store';
import { getWorkerDatabaseName, openWorkerDatabase } from './worker-database';

describe('opening', () => {
  it('keeps records when the database is reopened', async () => {
    const options = buildDatabaseOptions();
    const database = await openWorkerDatabase(options);
    const child = await database.children.save(buildChild());
    await database.close();

    const reopened = await openWorkerDatabase(options);

    expect(await reopened.children.get(child.id)).toEqual(child);
  });

  it('shows a second worker nothing of the first', async () => {
    const sqlite = new FakeSqliteDriver();
    await (await openTestDatabase({ sqlite })).children.save(buildChild());

    const second = await openTestDatabase({ sqlite });

    expect(await second.children.list()).toEqual([]);
    expect(await second.syncItems.list()).toEqual([]);
  });

  it('refuses a database that a newer build has migrated', async () => {
    const options = buildDatabaseOptions();
    const file = await options.sqlite.open(getWorkerDatabaseName(options.workerId), options.key);
    await file.execute('PRAGMA user_version = 99');

    await expect(openWorkerDatabase(options)).rejects.toThrow('user_version 99');
  });
});

describe('writing', () => {
  it('replaces the SyncItem of an edited record with one that has a new id', async () => {
    const database = await openTestDatabase();
    const child = await database.children.save(buildChild());
    const [first] = await database.syncItems.list();

    await database.children.update(child.id, { name: 'Akello Grace' });

    const items = await database.syncItems.list();
    expect(items).toMatchObject([{ record: { name: 'Akello Grace' } }]);
    expect(items[0].id).not.toBe(first.id);
  });

  it('stamps an edit later than the previous version when the clock has not moved', async () => {
    const database = await openTestDatabase();
    const child = await database.children.save(buildChild());

    const edited = await database.children.update(child.id, { sex: 'M' });

    expect(edited.updatedAt > child.updatedAt).toBe(true);
  });

  it('stores one record when the same assessment is saved three times at once', async () => {
    const database = await openTestDatabase();
    const assessment = buildAssessment();

    await Promise.all([1, 2, 3].map(() => database.assessments.append(assessment)));

    expect(await database.assessments.listByChild(assessment.childId)).toHaveLength(1);
    expect(await database.syncItems.getCounts()).toEqual({ unsyncedCount: 1, failedCount: 0 });
  });

  it('saves no child of a household when one is invalid', async () => {
    const database = await openTestDatabase();

    const saving = database.children.saveAll([buildChild(), buildChild({ birthDate: 'June' })]);

    await expect(saving).rejects.toThrow('birthDate');
    expect(await database.children.list()).toEqual([]);
    expect(await database.syncItems.list()).toEqual([]);
  });

  it('reports a full disk', async () => {
    const sqlite = new FakeSqliteDriver();
    const database = await openTestDatabase({ sqlite });
    sqlite.isStorageFull = true;

    expect(await database.children.save(buildChild()).catch(isStorageFullError)).toBe(true);
  });

  it('accepts the next write once a full disk has space', async () => {
    const sqlite = new FakeSqliteDriver();
    const database = await openTestDatabase({ sqlite });
    sqlite.isStorageFull = true;
    await expect(database.children.save(buildChild())).rejects.toThrow();

    sqlite.isStorageFull = false;
    const child = await database.children.save(buildChild());

    expect(await database.children.list()).toEqual([child]);
  });

  it('records each lesson once', async () => {
    const { moduleProgress } = await openTestDatabase();
    const { workerId } = buildChild();

    for (const lessonId of ['tape', 'oedema', 'tape']) {
      await moduleProgress.markLessonDone(workerId, 'measuring', lessonId);
    }

    expect(await moduleProgress.list()).toMatchObject([{ lessonsDone: ['tape', 'oedema'] }]);
  });

  it('notifies subscribers of a saved record and a stored value, and not of a draft', async () => {
    const database = await openTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.children.save(buildChild());
    await database.values.set(defineValueKey<number>('volume'), 3);
    await database.silentValues.set(defineValueKey<string>('name'), 'Ak');

    expect(listener.mock.calls).toEqual([['save'], ['other']]);
  });

  it('does not notify a subscriber of the commit during which it subscribed', async () => {
    const database = await openTestDatabase();
    const lateListener = jest.fn();
    database.subscribe(() => database.subscribe(lateListener));

    await database.children.save(buildChild());

    expect(lateListener).not.toHaveBeenCalled();
  });
});

it('lists failed SyncItems before older pending ones, up to the limit', async () => {
  const { children, syncItems, outbox } = await openTestDatabase();
  await children.saveAll([buildChild(), buildChild(), buildChild()]);
  const [first, , third] = await syncItems.list();

  await outbox.markFailed([{ id: third.id, error: 'invalid' }], 0);

  expect(await syncItems.list(2)).toMatchObject([{ id: third.id }, { id: first.id }]);
});

describe('a deleted child', () => {
  async function deleteReferredChild() {
    const database = await openTestDatabase();
    const child = await database.children.save(buildChild());
    await database.referrals.create(buildReferral({ childId: child.id }));
    await database.children.delete(child.id);
    return { database, child };
  }

  it('is absent from every list', async () => {
    const { database, child } = await deleteReferredChild();

    expect(await database.children.get(child.id)).toBeNull();
    expect(await database.children.listOverviews()).toEqual([]);
    expect(await database.referrals.list()).toEqual([]);
  });

  it('is queued as a deletion', async () => {
    const { database, child } = await deleteReferredChild();

    expect(await database.syncItems.list()).toMatchObject([
      { entity: 'child', op: 'delete', child: { id: child.id } },
      { entity: 'referral', op: 'upsert', child: { id: child.id } },
    ]);
  });
});

describe('children.getRecords', () => {
  it("returns the child's own records", async () => {
    const { children, assessments, referrals } = await openTestDatabase();
    const [child, otherChild] = await children.saveAll([buildChild(), buildChild()]);
    const assessment = await assessments.append(buildAssessment({ childId: child.id }));
    const referral = await referrals.create(buildReferral({ childId: child.id }));
    await assessments.append(buildAssessment({ childId: otherChild.id }));

    expect(await children.getRecords(child.id)).toEqual({
      child,
      assessments: [assessment],
      referrals: [referral],
    });
  });

  it('returns null for a deleted child', async () => {
    const { children } = await openTestDatabase();
    const child = await children.save(buildChild());
    await children.delete(child.id);

    expect(await children.getRecords(child.id)).toBeNull();
  });

  it('returns null for a reassigned child who has an unsynced edit', async () => {
    const { children, pullStore } = await openTestDatabase();
    const child = await children.save(buildChild());
    await pullStore.applyPage({ cursor: 'cursor', removedChildIds: [child.id] });

    expect(await children.getRecords(child.id)).toBeNull();
  });
});
